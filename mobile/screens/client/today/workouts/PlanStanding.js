import { dayIn } from '@damson/domain/dates';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Touchable from '../../../../components/Touchable';
import { useMe } from '../../../../src/context/MeContext';
import { nameDay } from '../../../../src/i18n/dates';
import NoteCard from '../../../common/schedule/NoteCard';
import RecapCard from './RecapCard';

const ICONS = { ready: 'calendar-outline', rest: 'leaf-outline', later: 'barbell-outline' };

const NextWorkoutCard = ({ occasion, plan, next, today }) => {
    const navigation = useNavigation();
    const { t } = useTranslation();
    const words = { plan: plan.title, title: next.title, day: nameDay(next.date, today) };

    return (
        <Touchable onPress={() => navigation.navigate('WorkoutPlayer', { workoutId: next.id })}>
            <NoteCard
                chevron
                icon={ICONS[occasion]}
                tone="accent"
                title={t(`schedule.today.${occasion}`, words)}
                detail={t(`schedule.today.${occasion}Detail`, words)}
            />
        </Touchable>
    );
};

/** What Today says of her plan when there is nothing left to start. */
const PlanStanding = ({ plan, nextPlan, next, isRestDay, today }) => {
    const { t } = useTranslation();
    const { coachId, joinedCoachAt, timeZone } = useMe();

    if ((nextPlan ?? plan)?.status === 'paused') {
        return (
            <NoteCard
                icon="pause-outline"
                tone="warning"
                title={t('schedule.today.paused')}
                detail={t('schedule.today.pausedDetail')}
            />
        );
    }
    if (plan && next) {
        const inPlan = isRestDay ? 'rest' : 'later';
        return (
            <NextWorkoutCard
                occasion={plan.startDate > today ? 'ready' : inPlan}
                plan={plan}
                next={next}
                today={today}
            />
        );
    }
    if (plan?.status === 'active' && plan.workouts.at(-1)?.state !== 'completed') {
        return (
            <NoteCard
                icon={ICONS.rest}
                tone="accent"
                title={t('schedule.today.rest')}
                detail={t('schedule.today.noMore', { plan: plan.title })}
            />
        );
    }
    // Without a coach, Today already asks for an invite code.
    if (coachId === null) {
        return null;
    }
    // A plan that ended before she joined this coach is no longer news.
    if (plan && plan.endDate >= dayIn(timeZone, joinedCoachAt)) {
        return <RecapCard plan={plan} />;
    }
    return (
        <NoteCard icon="calendar-outline" title={t('schedule.noPlan')} detail={t('schedule.noPlanDetail')} />
    );
};

export default PlanStanding;
