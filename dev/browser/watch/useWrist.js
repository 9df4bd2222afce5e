import moment from 'moment';
import { useEffect, useState, useSyncExternalStore } from 'react';

import { observable } from '../../../mobile/src/observable';
import { watchEnd } from './airwaves';
import { BARE_WRIST, receiveFace } from './wrist';

const STORED = 'watch/wrist';

const readClock = () => ({ at: Date.now(), date: moment().format('YYYY-MM-DD') });

const openWatch = () => {
    const state = observable(
        JSON.parse(localStorage.getItem(STORED)) ?? { wrist: BARE_WRIST, isInReach: true },
    );

    const exchange = wrist => {
        wrist.outbox.forEach(watchEnd.send);
        return receiveFace({ ...wrist, outbox: [] }, watchEnd.readFace() ?? wrist.face);
    };

    const update = changes => {
        const { wrist, isInReach } = { ...state.get(), ...changes };
        state.set({ wrist: isInReach ? exchange(wrist) : wrist, isInReach });
        localStorage.setItem(STORED, JSON.stringify(state.get()));
    };

    return { ...state, update };
};

/** The watch, kept through reloads. `act(action, …)` applies an action of wrist.js. */
const useWrist = () => {
    const [watch] = useState(openWatch);
    const [clock, setClock] = useState(readClock);

    useEffect(() => {
        watch.update();
        return watchEnd.onFace(watch.update);
    }, [watch]);

    useEffect(() => {
        const timer = setInterval(() => setClock(readClock()), 250);
        return () => clearInterval(timer);
    }, []);

    return {
        ...useSyncExternalStore(watch.subscribe, watch.get),
        clock,
        setIsInReach: isInReach => watch.update({ isInReach }),
        act: (action, ...details) => {
            const now = readClock();
            setClock(now);
            watch.update({ wrist: action(watch.get().wrist, now, ...details) });
        },
    };
};

export default useWrist;
