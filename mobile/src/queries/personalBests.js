import { reviseBests } from '@damson/domain/bests';
import { recentLogsStart } from '@damson/domain/workoutLogs';
import { useMemo } from 'react';

import { useSnapshot } from './records';
import { useRecentLogs } from './workoutLogs';
import { usePendingWrites } from './writes';

/**
 * Her standing and recent `bests` as the server will have them once her logs have arrived, with what they
 * were worked out from: `logs`, `deletedIds` and `since`.
 */
export const usePersonalBests = clientId => {
    const { items: stored, isLoading, error } = useSnapshot({ clientId, resource: 'personal-bests' });
    const recent = useRecentLogs(clientId).items;
    const writes = usePendingWrites(clientId, 'workout-logs');
    const isKnown = !isLoading && !error;

    return useMemo(() => {
        // With nothing to compare them with, her logs would seem to set bests that they did not.
        const logs = isKnown ? recent : [];
        const deletedIds = writes.filter(write => write.action === 'delete').map(write => write.recordId);
        const unsent = logs.filter(log => log.pending && log.sets.length > 0);
        const [since] = [recentLogsStart(Date.now()), ...unsent.map(log => log.startedAt)].sort();
        const basis = { logs, deletedIds, since };

        return { ...basis, bests: reviseBests(stored, basis) };
    }, [stored, recent, writes, isKnown]);
};
