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

const WorkoutMenu = ({ workout, onClose }) => {
    const { id: workoutId, clientId, title, state, date } = workout;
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
    const open = (route, params) =>
        sheet.current.close(() => navigation.navigate(route, { workoutId, ...params }));

    const isOpen = !isStarted(workout);
    const choices = [
        {
            name: 'now',
            icon: 'play-outline',
            isOffered: isHers && isOpen,
            run: () => open('WorkoutPlayer', { start: true }),
        },
        {
            name: 'tailor',
            icon: 'create-outline',
            isOffered: !isHers && isOpen,
            run: () => open('TailorWorkout', { clientId }),
        },
        {
            name: 'log',
            icon: 'list-outline',
            isOffered: state === 'completed',
            run: () => open('WorkoutLog', { clientId }),
        },
        {
            name: 'toToday',
            icon: 'today-outline',
            isOffered: isOpen && date !== today,
            run: () => moveTo(today),
        },
        {
            name: 'toTomorrow',
            icon: 'arrow-forward-outline',
            isOffered: isOpen && date === today,
            run: () => moveTo(addDays(today, 1)),
        },
        { name: 'move', icon: 'calendar-outline', isOffered: isOpen, run: () => setIsPicking(true) },
        {
            name: 'unskip',
            icon: 'arrow-undo-outline',
            isOffered: isHers && state === 'skipped',
            run: () => change.run(unstart, t('schedule.menu.unskipped', { title })),
        },
        {
            name: 'skip',
            icon: 'play-skip-forward-outline',
            isOffered: isHers && !['skipped', 'completed'].includes(state),
            run: () => change.run(skip, t('schedule.menu.skipped', { title })),
        },
    ].filter(choice => choice.isOffered);
    const pickFrom = date > today ? date : today;

    return (
        <Sheet ref={sheet} title={title} onClose={onClose}>
            <Text tone="soft">{joinDetails(nameDay(date, today), describeSize(workout))}</Text>
            <Notice message={change.problem} />
            <View>
                {choices.map(({ name, icon, run }) => (
                    <Row
                        key={name}
                        title={t(`schedule.menu.${name}`)}
                        icon={icon}
                        chevron={false}
                        onPress={run}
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
