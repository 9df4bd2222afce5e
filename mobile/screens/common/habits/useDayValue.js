import { useRef, useState } from 'react';

import { showProblem } from '../../../src/banners';
import { useHabitActions } from '../../../src/queries/habits';

/** A habit's value on a day. Each change builds on the last, even one that has not reached the disk yet. */
const useDayValue = (habit, date) => {
    const { setValue } = useHabitActions(habit.clientId);
    const stored = habit.valueByDay.get(date) ?? 0;
    const [shown, setShown] = useState(null);
    const unsaved = useRef(null);

    const change = async nextFrom => {
        const attempt = { value: nextFrom(unsaved.current?.value ?? stored) };
        unsaved.current = attempt;
        setShown(attempt.value);
        await setValue(habit, date, attempt.value).catch(showProblem);
        if (unsaved.current === attempt) {
            unsaved.current = null;
            setShown(null);
        }
    };

    return [shown ?? stored, change];
};

export default useDayValue;
