import { firstName } from '@damson/domain/text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import Screen from '../../components/screen/Screen';
import { useMe } from '../../src/context/MeContext';
import { useSchedule } from '../../src/queries/schedule';
import NextPlanRow from '../common/schedule/NextPlanRow';
import PlanCalendar from '../common/schedule/PlanCalendar';
import WithoutPlan from '../common/schedule/WithoutPlan';
import JoinCoachSheet from './JoinCoachSheet';

const PlanScreen = ({ navigation }) => {
    const { t } = useTranslation();
    const { id: clientId, coachId, coachName } = useMe();
    const { today, plan, nextPlan, queries } = useSchedule(clientId);
    const [isJoining, setIsJoining] = useState(false);

    const wayToAPlan = coachId
        ? {
              label: t('schedule.messageCoach', { name: firstName(coachName) }),
              onPress: () => navigation.navigate('Chat'),
          }
        : { label: t('accounts.join.enterCode'), onPress: () => setIsJoining(true) };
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
                <WithoutPlan
                    clientId={clientId}
                    queries={queries}
                    message={t('schedule.noPlan')}
                    action={wayToAPlan}
                />
            )}
            {isJoining ? <JoinCoachSheet onClose={() => setIsJoining(false)} /> : null}
        </Screen>
    );
};

export default PlanScreen;
