import { useIsFocused } from '@react-navigation/native';
import { Activity, createContext, useContext, useEffect, useState } from 'react';

const LastTurn = createContext(null);

/** Gives the `count` Prepared parts inside their turns: the next one whenever the phone has nothing to do. */
export const PrepareInTurn = ({ count, children }) => {
    const isFocused = useIsFocused();
    const [turn, setTurn] = useState(0);

    useEffect(() => {
        if (!isFocused || turn >= count) {
            return undefined;
        }
        const request = requestIdleCallback(() => setTurn(turn + 1));
        return () => cancelIdleCallback(request);
    }, [isFocused, turn, count]);

    // Beneath another screen an unfinished part is dropped, or each frame of a drawing there would restart it.
    return <LastTurn value={isFocused ? turn : turn - 1}>{children}</LastTurn>;
};

/**
 * A tab or segment that is rendered ahead, so that it opens at once. Until it is first shown it runs no
 * effects, and so fetches nothing. From then on its parent hides it, since a FlatList does not survive having
 * its effects stopped.
 */
export const Prepared = ({ turn, isShown, children }) => {
    const hasHadTurn = turn <= useContext(LastTurn);
    const [wasShown, setWasShown] = useState(isShown);
    if (isShown && !wasShown) {
        setWasShown(true);
    }

    return hasHadTurn || wasShown ? (
        <Activity mode={wasShown ? 'visible' : 'hidden'}>{children}</Activity>
    ) : null;
};
