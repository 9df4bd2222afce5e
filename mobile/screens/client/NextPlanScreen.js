import { useTranslation } from 'react-i18next';

import Screen from '../../components/screen/Screen';
import { useMe } from '../../src/context/MeContext';
import { useSchedule } from '../../src/queries/schedule';
import PlanCalendar from '../common/schedule/PlanCalendar';
import WithoutPlan from '../common/schedule/WithoutPlan';

/** A look ahead at the plan that follows the one she is seeing out. */
const NextPlanScreen = () => {
    const { t } = useTranslation();
    const clientId = useMe().id;
    const { today, plan, nextPlan = plan, queries } = useSchedule(clientId);

    return (
        <Screen title={t('common.tab.Plan')}>
            {nextPlan ? (
                <PlanCalendar key={nextPlan.id} plan={nextPlan} today={today} />
            ) : (
                <WithoutPlan clientId={clientId} queries={queries} message={t('schedule.noPlan')} />
            )}
        </Screen>
    );
};

export default NextPlanScreen;
