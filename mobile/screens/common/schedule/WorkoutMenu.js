import { addDays } from '@damson/domain/dates';
import { isAhead, isStarted } from '@damson/domain/schedule';
import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Picker } from '../../../components/form/pickerFields';
import Notice from '../../../components/Notice';
import Row from '../../../components/Row';
import Sheet from '../../../components/Sheet';
import Text from '../../../components/Text';
import { showUndo } from '../../../src/banners';
import { useMe } from '../../../src/context/MeContext';
import { useServices } from '../../../src/context/ServicesContext';
import useTask from '../../../src/hooks/useTask';
import useToday from '../../../src/hooks/useToday';
import { formatDate, nameDay } from '../../../src/i18n/dates';
import { joinDetails } from '../../../src/i18n/details';
import { useWorkoutActions } from '../../../src/queries/schedule';
import ReminderField from './ReminderField';
import { describeSize } from './wording';

const FURTHEST_MOVE_DAYS = 365;

/** With `onStart`, it also offers her the workout straight away. */
const WorkoutMenu = ({ clientId, workout, onStart, onClose }) => {
    const navigation = useNavigation();
    const { t } = useTranslation();
    const { push } = useServices();
    const isHers = useMe().id === clientId;
    const today = useToday(clientId);
    const { move, skip, unstart, restore } = useWorkoutActions(clientId);
    const sheet = useRef(null);
    const [isPicking, setIsPicking] = useState(false);

    const change = useTask(async (write, message) => {
        await write(workout);
        sheet.current?.close(() => showUndo(message, () => restore(workout)));
    });
    const moveTo = date =>
        change.run(
            () => move(workout, date),
            t('schedule.menu.moved', { day: formatDate(date, 'withWeekday') }),
        );
    const open = route =>
        sheet.current.close(() => navigation.navigate(route, { clientId, workoutId: workout.id }));

    const { title, state, date } = workout;
    const isOpen = !isStarted(workout);
    const choices = [
        isHers && isOpen && onStart && ['now', 'play-outline', () => sheet.current.close(onStart)],
        !isHers && isOpen && ['tailor', 'create-outline', () => open('TailorWorkout')],
        state === 'completed' && ['log', 'list-outline', () => open('WorkoutLog')],
        isOpen && date !== today && ['toToday', 'today-outline', () => moveTo(today)],
        isOpen && date === today && ['toTomorrow', 'arrow-forward-outline', () => moveTo(addDays(today, 1))],
        isOpen && ['move', 'calendar-outline', () => setIsPicking(true)],
        isHers &&
            state === 'skipped' && [
                'unskip',
                'arrow-undo-outline',
                () => change.run(unstart, t('schedule.menu.unskipped', { title })),
            ],
        isHers &&
            !['skipped', 'completed'].includes(state) && [
                'skip',
                'play-skip-forward-outline',
                () => change.run(skip, t('schedule.menu.skipped', { title })),
            ],
    ];
    const pickFrom = date > today ? date : today;

    return (
        <Sheet ref={sheet} title={title} onClose={onClose}>
            <Text tone="soft">{joinDetails(nameDay(date, today), describeSize(workout))}</Text>
            <Notice message={change.problem} />
            <View>
                {choices.filter(Boolean).map(([name, icon, onPress]) => (
                    <Row
                        key={name}
                        title={t(`schedule.menu.${name}`)}
                        icon={icon}
                        chevron={false}
                        onPress={onPress}
                    />
                ))}
            </View>
            {isHers && push && isAhead(workout) ? <ReminderField workout={workout} /> : null}
            {isPicking ? (
                <Picker
                    mode="date"
                    title={t('schedule.menu.move')}
                    value={pickFrom}
                    min={today}
                    max={addDays(pickFrom, FURTHEST_MOVE_DAYS)}
                    onChange={moveTo}
                    onClose={() => setIsPicking(false)}
                />
            ) : null}
        </Sheet>
    );
};

export default WorkoutMenu;
