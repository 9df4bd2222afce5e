import { mondayOf } from '@damson/domain/dates';
import { isStarted, reminderTimeOf } from '@damson/domain/schedule';
import { minutesOf } from '@damson/domain/workoutLogs';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Column } from '../../../components/layout';
import Pill from '../../../components/Pill';
import Row from '../../../components/Row';
import { useMe } from '../../../src/context/MeContext';
import { useServices } from '../../../src/context/ServicesContext';
import { nameDay } from '../../../src/i18n/dates';
import { joinDetails } from '../../../src/i18n/details';
import { themedStyles } from '../../../src/theme';
import { lookOf } from './stateLooks';
import { formatTime } from './wording';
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
    const styles = useStyles();
    const navigation = useNavigation();
    const { t } = useTranslation();
    const { push } = useServices();
    const me = useMe();

    const { id: workoutId, clientId, log } = workout;
    const isHers = me.id === clientId;
    const destination = destinationOf(workout, isHers);
    const hasMenu = !isStarted(workout);
    const day = log?.date ?? workout.date;
    const reminder = isHers && push && reminderTimeOf(workout, me.workoutReminderTime);
    const { label, tone, icon } = lookOf(workout);

    return (
        <View style={styles.line}>
            <Column grow>
                <Row
                    title={workout.title}
                    detail={joinDetails(
                        nameDay(day, today, mondayOf(day) === mondayOf(today) ? 'weekday' : 'withWeekday'),
                        log && t('schedule.minutes', { count: minutesOf(log) }),
                        reminder && (day === today || workout.reminderTime) && formatTime(reminder),
                        !isHers && workout.tailored && t('schedule.tailored'),
                    )}
                    trailing={<Pill label={label} tone={tone} icon={icon} />}
                    chevron={!hasMenu && destination !== null}
                    onPress={
                        destination
                            ? () => navigation.navigate(destination, { clientId, workoutId })
                            : undefined
                    }
                />
            </Column>
            {hasMenu ? (
                <View style={styles.menu}>
                    <WorkoutMenuButton workout={workout} today={today} />
                </View>
            ) : null}
        </View>
    );
};

const useStyles = themedStyles(({ space }) => ({
    line: { flexDirection: 'row', alignItems: 'center' },
    // Into the card's padding, so that its dots line up with the other rows' chevrons.
    menu: { marginRight: -space.lg },
}));

export default WorkoutRow;
