import { useEffect, useMemo } from 'react';

import { showProblem } from '../banners';
import { useAccount } from '../context/AccountContext';
import { useServices } from '../context/ServicesContext';
import { useSession } from '../context/SessionContext';
import useLatest from '../hooks/useLatest';
import { onWaking } from '../offline/connectivity';
import { createWatchInbox, showOnWatch } from '../offline/watchInbox';
import { useOpenWorkoutId } from '../queries/openWorkout';
import { useSendWatchSteps, useTakeWatchEvent, useWatchFace } from '../queries/watch';

/** Keeps the watch's face current, and turns what she does on it into her records. */
const useWatchSync = () => {
    const { watch } = useServices();
    const session = useSession();
    const account = useAccount();
    const face = useWatchFace();
    const hasRecords = face !== null;
    const openId = useOpenWorkoutId();
    const latestTake = useLatest(useTakeWatchEvent());

    useSendWatchSteps();

    const link = useMemo(() => {
        // Asked of the session, because this hook outlives a sign-out by a render.
        const isSignedIn = () => session.get().account === account;
        const inbox = {
            watch,
            userId: account.user.id,
            isSignedIn,
            take: event => latestTake.current(event),
        };
        return { collect: createWatchInbox(inbox), show: text => isSignedIn() && showOnWatch(watch, text) };
    }, [watch, session, account, latestTake]);

    useEffect(() => {
        if (!watch || !face) {
            return undefined;
        }
        link.show(face);
        return onWaking(() => link.show(face));
    }, [watch, link, face]);

    // Also when the open workout changes, since events about another one wait for it to close.
    useEffect(() => {
        if (!watch || !hasRecords) {
            return undefined;
        }
        const collect = () => link.collect().catch(showProblem);
        const stops = [watch.onEvent(collect), onWaking(collect)];
        collect();
        return () => stops.forEach(stop => stop());
    }, [watch, link, hasRecords, openId]);
};

export default useWatchSync;
