import { useEffect, useRef } from 'react';

/** A tab can stay mounted for days, and what she turned to on one should not greet her on the next. */
const useOnNewDay = (today, onNewDay) => {
    const lastDay = useRef(today);

    useEffect(() => {
        if (lastDay.current !== today) {
            lastDay.current = today;
            onNewDay();
        }
    }, [today, onNewDay]);
};

export default useOnNewDay;
