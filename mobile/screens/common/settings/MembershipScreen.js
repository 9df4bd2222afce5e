import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import Card from '../../../components/Card';
import ChoiceCards from '../../../components/form/ChoiceCards';
import { Column } from '../../../components/layout';
import Loadable from '../../../components/Loadable';
import Mark from '../../../components/Mark';
import Notice from '../../../components/Notice';
import { ScrollBody } from '../../../components/screen/bodies';
import Screen from '../../../components/screen/Screen';
import Text from '../../../components/Text';
import { showDone } from '../../../src/banners';
import useTask from '../../../src/hooks/useTask';
import { formatDate } from '../../../src/i18n/dates';
import { joinDetails } from '../../../src/i18n/details';
import { useMembership, useMembershipActions } from '../../../src/queries/membership';

const Standing = ({ plan, renewsAt }) => {
    const { t } = useTranslation();
    const renewal = renewsAt && t('settings.membership.renews', { date: formatDate(renewsAt, 'withYear') });

    return (
        <Card variant="tinted">
            <Column align="center" gap="sm">
                <Mark size={64} />
                <Text role="heading" variant="stat" align="center">
                    {t(plan ? 'settings.membership.member' : 'settings.membership.invitation')}
                </Text>
                <Text tone="soft" align="center">
                    {plan ? joinDetails(plan.name, renewal) : t('settings.membership.why')}
                </Text>
            </Column>
        </Card>
    );
};

const Membership = ({ plans, planId, renewsAt }) => {
    const { t } = useTranslation();
    const actions = useMembershipActions();
    const [pickedId, setPickedId] = useState(null);
    const chosenId = pickedId ?? planId ?? plans[0]?.id;

    const purchase = useTask(() => actions.purchase(chosenId));
    const restore = useTask(async () => {
        const status = await actions.restore();
        showDone(t(status.planId ? 'settings.membership.restored' : 'settings.membership.nothingToRestore'));
    });

    return (
        <>
            <Standing plan={plans.find(plan => plan.id === planId)} renewsAt={renewsAt} />
            <ChoiceCards
                label={t('settings.membership.title')}
                options={plans.map(({ id, name, price }) => ({ value: id, label: name, detail: price }))}
                value={chosenId}
                onChange={setPickedId}
            />
            <Notice message={purchase.problem ?? restore.problem} />
            {chosenId && chosenId !== planId ? (
                <Button
                    label={t(planId ? 'settings.membership.switch' : 'settings.membership.join')}
                    busy={purchase.isRunning}
                    onPress={purchase.run}
                />
            ) : null}
            <Button
                variant="plain"
                label={t('settings.membership.restore')}
                busy={restore.isRunning}
                onPress={restore.run}
            />
        </>
    );
};

const MembershipScreen = () => {
    const { t } = useTranslation();
    const status = useMembership();
    return (
        <Screen title={t('settings.membership.title')}>
            <ScrollBody>
                <Loadable of={status}>{() => <Membership {...status.data} />}</Loadable>
            </ScrollBody>
        </Screen>
    );
};

export default MembershipScreen;
