import { useIsFocused } from '@react-navigation/native';
import { createContext, startTransition, useContext, useEffect, useState } from 'react';

const LastTurn = createContext(null);

/** Gives the `count` Prepared parts inside their turns: the next one whenever the phone has nothing to do. */
export const PrepareInTurn = ({ count, children }) => {
    const isFocused = useIsFocused();
    const [turn, setTurn] = useState(0);

    useEffect(() => {
        if (!isFocused || turn >= count - 1) {
            return undefined;
        }
        const request = requestIdleCallback(() => startTransition(() => setTurn(turn + 1)));
        return () => cancelIdleCallback(request);
    }, [isFocused, turn, count]);

    return <LastTurn value={turn}>{children}</LastTurn>;
};

/**
 * A tab or segment that is mounted ahead, so that it opens at once. Its parent hides it. React's Activity
 * would not do: in 19.2 a hidden one misses changes of context, such as her units or the theme.
 */
export const Prepared = ({ turn, isShown, children }) => {
    const isDue = turn <= useContext(LastTurn) || isShown;
    const [isMounted, setIsMounted] = useState(isDue);
    if (isDue && !isMounted) {
        setIsMounted(true);
    }

    return isMounted ? children : null;
};
