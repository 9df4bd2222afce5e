import { dayIn } from '@damson/domain/dates';
import { useSyncExternalStore } from 'react';

import { useMe } from '../context/MeContext';
import { localDay } from '../i18n/dates';
import { onWaking } from '../offline/connectivity';
import { useClient } from '../queries/roster';

const watchClock = onTick => {
    const timer = setInterval(onTick, 15_000);
    const stopWatching = onWaking(onTick);
    return () => {
        clearInterval(timer);
        stopWatching();
    };
};

/** The client's day, which moves on at her midnight: by her own phone, or by her zone on the coach's. */
const useToday = clientId => {
    const isMe = useMe().id === clientId;
    const timeZone = useClient(clientId)?.timeZone;

    return useSyncExternalStore(watchClock, () =>
        isMe || !timeZone ? localDay(Date.now()) : dayIn(timeZone, Date.now()),
    );
};

export default useToday;
