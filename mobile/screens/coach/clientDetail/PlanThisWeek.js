import { addDays, mondayOf } from '@damson/domain/dates';
import { workoutsBetween } from '@damson/domain/schedule';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Loadable from '../../../components/Loadable';
import Section from '../../../components/Section';
import { useSchedule } from '../../../src/queries/schedule';
import NextPlanRow from '../../common/schedule/NextPlanRow';
import PlanSummary from '../../common/schedule/PlanSummary';
import { WorkoutMenuHost } from '../../common/schedule/WorkoutMenuButton';
import WorkoutRows from '../../common/schedule/WorkoutRows';

const PlanThisWeek = ({ clientId }) => {
    const navigation = useNavigation();
    const { t } = useTranslation();
    const { today, plan, nextPlan, workouts, queries } = useSchedule(clientId);
    const monday = mondayOf(today);
    const thisWeek = workoutsBetween(workouts, monday, addDays(monday, 6));
    const openPlan = showsNext => navigation.navigate('ClientPlan', { clientId, showsNext });

    return (
        <Loadable of={queries}>
            {plan ? (
                <Section
                    title={t(thisWeek.length > 0 ? 'schedule.week.this' : 'common.tab.Plan')}
                    action={{ label: t('coaching.client.wholePlan'), onPress: () => openPlan(false) }}
                >
                    <PlanSummary plan={plan} today={today}>
                        {nextPlan ? <NextPlanRow plan={nextPlan} onPress={() => openPlan(true)} /> : null}
                    </PlanSummary>
                    <WorkoutMenuHost>
                        <WorkoutRows workouts={thisWeek} today={today} />
                    </WorkoutMenuHost>
                </Section>
            ) : null}
        </Loadable>
    );
};

export default PlanThisWeek;
