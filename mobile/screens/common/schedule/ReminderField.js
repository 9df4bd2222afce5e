import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Picker, TimeField } from '../../../components/form/pickerFields';
import SegmentsField from '../../../components/form/SegmentsField';
import { useMe } from '../../../src/context/MeContext';
import useTask from '../../../src/hooks/useTask';
import { formatTime } from '../../../src/i18n/dates';
import { useScheduledWorkouts, useWorkoutActions } from '../../../src/queries/schedule';

const choiceOf = ({ reminderTime, reminderOff }, usualTime) => {
    if (reminderOff || !(reminderTime ?? usualTime)) {
        return 'off';
    }
    return reminderTime ? 'own' : 'usual';
};

/** Her usual time, one for this workout alone, or none. Each choice is saved as she makes it. */
const ReminderField = ({ workout: asOpened }) => {
    const { t } = useTranslation();
    const { id: clientId, workoutReminderTime: usualTime } = useMe();
    const workout = useScheduledWorkouts(clientId).items.find(({ id }) => id === asOpened.id) ?? asOpened;
    const { setReminder } = useWorkoutActions(clientId);
    const [isPicking, setIsPicking] = useState(false);

    const save = useTask((reminderTime, reminderOff = false) =>
        setReminder(workout, { reminderTime, reminderOff }),
    );
    const choice = choiceOf(workout, usualTime);
    const options = [
        usualTime && { value: 'usual', label: t('schedule.reminder.usual', { time: formatTime(usualTime) }) },
        { value: 'own', label: t('schedule.reminder.own') },
        { value: 'off', label: t('schedule.reminder.off') },
    ];

    return (
        <>
            <SegmentsField
                label={t('schedule.reminder.label')}
                error={save.problem}
                options={options.filter(Boolean)}
                value={choice}
                onChange={chosen =>
                    chosen === 'own' ? setIsPicking(true) : save.run(null, chosen === 'off')
                }
            />
            {choice === 'own' ? (
                <TimeField
                    label={t('schedule.reminder.time')}
                    value={workout.reminderTime}
                    onChange={save.run}
                />
            ) : null}
            {isPicking ? (
                <Picker
                    mode="time"
                    title={t('schedule.reminder.time')}
                    value={workout.reminderTime ?? usualTime}
                    onChange={save.run}
                    onClose={() => setIsPicking(false)}
                />
            ) : null}
        </>
    );
};

export default ReminderField;
