import { derivedId } from '@damson/domain/ids';
import { useState } from 'react';

import { putAssignment } from '../api/assignments';
import { useAccount } from '../context/AccountContext';
import { newId } from '../ids';
import { useRefreshRoster } from './roster';
import { useWriter } from './writes';

/** Gives `assign({ planId, startDate, clientIds })`, which resolves to the `{ clientId, error }` that failed. */
export const useAssignPlan = () => {
    const { http, cache } = useAccount();
    const refreshRoster = useRefreshRoster();
    // Trying again after a lost reply sends the same ids, and so assigns nothing twice.
    const [seed] = useState(newId);

    return async ({ planId, startDate, clientIds }) => {
        const failures = [];
        await Promise.all(
            clientIds.map(async clientId => {
                const id = derivedId(seed, clientId, planId, startDate);
                await putAssignment(http, { id, clientId, planId, startDate }).catch(error =>
                    failures.push({ clientId, error }),
                );
                cache.refresh(clientId, 'assignments');
            }),
        );
        refreshRoster();
        return failures;
    };
};

export const useAssignmentActions = ({ id, clientId }) => {
    const writer = useWriter(clientId, 'assignments');
    const refreshRoster = useRefreshRoster();
    return {
        setStatus: status => writer.patch(id, { status }).then(refreshRoster),
        remove: () => writer.remove(id).then(refreshRoster),
    };
};
