import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import IconButton from '../../../components/IconButton';
import Screen from '../../../components/screen/Screen';
import { useSchedule } from '../../../src/queries/schedule';
import { useTheme } from '../../../src/theme';
import NextPlanRow from '../../common/schedule/NextPlanRow';
import PlanCalendar from '../../common/schedule/PlanCalendar';
import WithoutPlan from '../../common/schedule/WithoutPlan';
import AssignmentMenu from './AssignmentMenu';
import ResumePlan from './ResumePlan';

const ClientPlanScreen = ({ navigation, route }) => {
    const { t } = useTranslation();
    const { isCramped } = useTheme();
    const { clientId, showsNext } = route.params;
    const { today, plan: current, nextPlan, queries } = useSchedule(clientId);
    const [isManaging, setIsManaging] = useState(false);

    const plan = (showsNext && nextPlan) || current;
    const assign = () => navigation.navigate('AssignPlan', { clientId });
    const managing = { label: t('coaching.plan.manage'), onPress: () => setIsManaging(true) };
    const manage = isCramped ? (
        <IconButton icon="ellipsis-horizontal" {...managing} />
    ) : (
        <Button variant="plain" {...managing} />
    );

    return (
        <Screen clientId={clientId} title={t('common.tab.Plan')} action={plan ? manage : null}>
            {plan ? (
                <PlanCalendar key={plan.id} plan={plan} today={today}>
                    {plan.status === 'paused' ? <ResumePlan plan={plan} today={today} /> : null}
                    {nextPlan && nextPlan !== plan ? (
                        <NextPlanRow
                            plan={nextPlan}
                            onPress={() => navigation.push('ClientPlan', { clientId, showsNext: true })}
                        />
                    ) : null}
                </PlanCalendar>
            ) : (
                <WithoutPlan
                    clientId={clientId}
                    queries={queries}
                    message={t('coaching.client.no_plan.detail')}
                    action={{ label: t('coaching.assign.title'), onPress: assign }}
                />
            )}
            {isManaging && plan ? (
                <AssignmentMenu
                    plan={plan}
                    isNext={plan === nextPlan}
                    onAssign={assign}
                    onClose={() => setIsManaging(false)}
                />
            ) : null}
        </Screen>
    );
};

export default ClientPlanScreen;
