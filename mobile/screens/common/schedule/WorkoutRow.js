import { mondayOf } from '@damson/domain/dates';
import { isStarted, reminderTimeOf } from '@damson/domain/schedule';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Pill from '../../../components/Pill';
import Row from '../../../components/Row';
import RowWithButton from '../../../components/RowWithButton';
import { useMe } from '../../../src/context/MeContext';
import { useServices } from '../../../src/context/ServicesContext';
import useIsNarrow from '../../../src/hooks/useIsNarrow';
import { formatTime, nameDay } from '../../../src/i18n/dates';
import { joinDetails } from '../../../src/i18n/details';
import { describeLength } from '../training/wording';
import { lookOf } from './stateLooks';
import WorkoutMenuButton from './WorkoutMenuButton';

const destinationOf = (workout, isHers) => {
    if (workout.state === 'completed') {
        return 'WorkoutLog';
    }
    if (isHers) {
        return 'WorkoutPlayer';
    }
    return isStarted(workout) ? null : 'TailorWorkout';
};

const WorkoutRow = ({ workout, today }) => {
    const navigation = useNavigation();
    const { t } = useTranslation();
    const { push } = useServices();
    const me = useMe();
    const isNarrow = useIsNarrow();

    const { id: workoutId, clientId, log } = workout;
    const isHers = me.id === clientId;
    const destination = destinationOf(workout, isHers);
    const hasMenu = !isStarted(workout);
    const day = log?.date ?? workout.date;
    const reminder = isHers && push && reminderTimeOf(workout, me.workoutReminderTime);
    const { label, tone, icon } = lookOf(workout);

    return (
        <RowWithButton button={hasMenu ? <WorkoutMenuButton workout={workout} today={today} /> : null}>
            <Row
                stacked={isNarrow}
                title={workout.title}
                detail={joinDetails(
                    nameDay(day, today, mondayOf(day) === mondayOf(today) ? 'weekday' : 'withWeekday'),
                    log && describeLength(log),
                    reminder && (day === today || workout.reminderTime) && formatTime(reminder),
                    !isHers && workout.tailored && t('schedule.tailored'),
                )}
                trailing={<Pill label={label} tone={tone} icon={icon} />}
                chevron={!hasMenu && destination !== null}
                onPress={
                    destination ? () => navigation.navigate(destination, { clientId, workoutId }) : undefined
                }
            />
        </RowWithButton>
    );
};

export default WorkoutRow;
