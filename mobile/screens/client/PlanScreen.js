import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import Screen from '../../components/screen/Screen';
import { useMe } from '../../src/context/MeContext';
import { useSchedule } from '../../src/queries/schedule';
import NextPlanRow from '../common/schedule/NextPlanRow';
import PlanCalendar from '../common/schedule/PlanCalendar';
import WithoutPlan from '../common/schedule/WithoutPlan';

const PlanScreen = ({ navigation }) => {
    const { t } = useTranslation();
    const clientId = useMe().id;
    const { today, plan, nextPlan, queries } = useSchedule(clientId);
    const history = (
        <Button
            variant="plain"
            label={t('schedule.history')}
            onPress={() => navigation.navigate('History', { clientId })}
        />
    );

    return (
        <Screen title={t('common.tab.Plan')} action={history}>
            {plan ? (
                <PlanCalendar key={plan.id} plan={plan} today={today}>
                    {nextPlan ? (
                        <NextPlanRow plan={nextPlan} onPress={() => navigation.navigate('NextPlan')} />
                    ) : null}
                </PlanCalendar>
            ) : (
                <WithoutPlan clientId={clientId} queries={queries} message={t('schedule.noPlan')} />
            )}
        </Screen>
    );
};

export default PlanScreen;
