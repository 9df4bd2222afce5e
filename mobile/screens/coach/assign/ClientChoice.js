import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Notice from '../../../components/Notice';
import Row from '../../../components/Row';
import RowGroup from '../../../components/RowGroup';
import Section from '../../../components/Section';
import { firstNameOf, nameOf, nameSome } from '../clients/wording';
import ClientPickerSheet from './ClientPickerSheet';

const ClientChoice = ({ clients, chosen, startDate, onChange }) => {
    const { t } = useTranslation();
    const [isPicking, setIsPicking] = useState(chosen.length === 0);
    const [first] = chosen;
    const interrupted = chosen.filter(({ plan }) => plan?.status === 'paused' || plan?.endDate >= startDate);

    return (
        <Section title={t('coaching.assign.clients')}>
            <RowGroup>
                <Row
                    title={first ? nameSome(chosen.map(nameOf)) : t('coaching.assign.noOne')}
                    detail={t(first ? 'coaching.assign.addOthers' : 'coaching.assign.addFirst')}
                    icon={chosen.length === 1 ? 'person-outline' : 'people-outline'}
                    onPress={() => setIsPicking(true)}
                />
            </RowGroup>
            {chosen.length === 1 ? (
                <Notice tone="accent" icon="medkit-outline" message={first.healthNote} />
            ) : null}
            {interrupted.length > 0 ? (
                <Notice
                    tone="warning"
                    icon="swap-horizontal-outline"
                    message={t('coaching.assign.replaces', {
                        count: interrupted.length,
                        name: firstNameOf(interrupted[0]),
                        title: interrupted[0].plan.title,
                    })}
                />
            ) : null}
            {isPicking ? (
                <ClientPickerSheet
                    clients={clients}
                    value={chosen.map(({ id }) => id)}
                    onChange={onChange}
                    onClose={() => setIsPicking(false)}
                />
            ) : null}
        </Section>
    );
};

export default ClientChoice;
