import { createContext, useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';

import IconButton from '../../../components/IconButton';
import { nameDay } from '../../../src/i18n/dates';
import WorkoutMenu from './WorkoutMenu';

const OpenMenuContext = createContext(null);

/** Holds the menu for the buttons inside it, since moving or skipping a workout can take its row away. */
export const WorkoutMenuHost = ({ children }) => {
    const [workout, setWorkout] = useState(null);

    return (
        <OpenMenuContext value={setWorkout}>
            {children}
            {workout ? <WorkoutMenu workout={workout} onClose={() => setWorkout(null)} /> : null}
        </OpenMenuContext>
    );
};

const WorkoutMenuButton = ({ workout, today, tone = 'soft' }) => {
    const { t } = useTranslation();
    const open = useContext(OpenMenuContext);

    return (
        <IconButton
            icon="ellipsis-horizontal"
            tone={tone}
            label={t('schedule.menu.open', { title: workout.title, day: nameDay(workout.date, today) })}
            onPress={() => open(workout)}
        />
    );
};

export default WorkoutMenuButton;
