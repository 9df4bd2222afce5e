import { createContext, useContext, useLayoutEffect, useMemo, useState } from 'react';

import { showProblem } from '../banners';
import useObservable from '../hooks/useObservable';
import deviceStorage from '../offline/deviceStorage';
import { createReminderKeeper } from '../offline/reminderKeeper';
import { useServices } from './ServicesContext';
import { useSession } from './SessionContext';

const RemindersContext = createContext(null);

/** Cancels every reminder when a sign-in ends, and when the app starts with nobody signed in. */
export const RemindersProvider = ({ children }) => {
    const { push } = useServices();
    const account = useObservable(useSession(), session => session.account);
    const [accountAtStart] = useState(account);
    const keep = useMemo(() => push && createReminderKeeper({ push, storage: deviceStorage }), [push]);

    // A layout effect, so that it comes before the next account sets her own.
    useLayoutEffect(() => {
        if (!account || account !== accountAtStart) {
            keep?.([]).catch(showProblem);
        }
    }, [account, accountAtStart, keep]);

    return <RemindersContext value={keep}>{children}</RemindersContext>;
};

export const useKeepReminders = () => useContext(RemindersContext);
