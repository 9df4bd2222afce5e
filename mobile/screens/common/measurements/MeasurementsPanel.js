import { SITES } from '@damson/domain/schemas/measurements';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import EmptyState from '../../../components/EmptyState';
import Loadable from '../../../components/Loadable';
import Row from '../../../components/Row';
import RowGroup from '../../../components/RowGroup';
import { ScrollBody } from '../../../components/screen/bodies';
import { useMe } from '../../../src/context/MeContext';
import useToday from '../../../src/hooks/useToday';
import { useRecentReadings } from '../../../src/queries/measurements';
import { useRefreshClient } from '../../../src/queries/records';
import AddReadingsSheet from './AddReadingsSheet';
import SiteCard from './SiteCard';
import SiteRow from './SiteRow';

const UnmeasuredRow = ({ site, onAdd }) => {
    const { t } = useTranslation();
    const adding = onAdd && {
        label: t(`measurements.add.${site}`),
        prompt: t('common.add'),
        onPress: () => onAdd(site),
    };
    return <Row title={t(`measurements.site.${site}`)} detail={t('measurements.notMeasured')} {...adding} />;
};

const MeasurementsPanel = ({ clientId }) => {
    const navigation = useNavigation();
    const { t } = useTranslation();
    const today = useToday(clientId);
    const recent = useRecentReadings(clientId);
    const [adding, setAdding] = useState(null);

    const add = useMe().id === clientId ? site => setAdding({ site }) : null;
    const measured = SITES.filter(site => recent.daily[site].length > 0);
    const unmeasured = SITES.filter(site => !measured.includes(site));

    return (
        <>
            <ScrollBody onRefresh={useRefreshClient(clientId)}>
                {measured.length > 0 ? (
                    <>
                        <SiteCard key={measured[0]} clientId={clientId} site={measured[0]} />
                        <RowGroup>
                            {measured.map(site => (
                                <SiteRow
                                    key={site}
                                    daily={recent.daily[site]}
                                    today={today}
                                    onPress={() => navigation.navigate('Site', { clientId, site })}
                                />
                            ))}
                            {unmeasured.map(site => (
                                <UnmeasuredRow key={site} site={site} onAdd={add} />
                            ))}
                        </RowGroup>
                    </>
                ) : (
                    <Loadable of={recent}>
                        <EmptyState
                            icon="analytics-outline"
                            title={t('measurements.empty.title')}
                            message={t(add ? 'measurements.empty.own' : 'measurements.empty.coached')}
                            action={add ? { label: t('measurements.add.any'), onPress: add } : null}
                        />
                    </Loadable>
                )}
            </ScrollBody>
            {adding ? (
                <AddReadingsSheet clientId={clientId} site={adding.site} onClose={() => setAdding(null)} />
            ) : null}
        </>
    );
};

export default MeasurementsPanel;
