import { reviseBadges } from '@damson/domain/workoutBadges';
import { useMemo } from 'react';

import { usePersonalBests } from './personalBests';
import { useSnapshot } from './records';

/** `badges` in no order, corrected for the logs, corrections and deletions that are still on their way. */
export const useWithWorkoutBadges = (clientId, badges) => {
    const revision = usePersonalBests(clientId);
    const exercises = useSnapshot({ clientId, resource: 'exercises' }).items;

    return useMemo(() => {
        const nameOf = id => exercises.find(exercise => exercise.id === id)?.name ?? '';
        return reviseBadges(badges, { ...revision, clientId, nameOf });
    }, [badges, revision, clientId, exercises]);
};

export const useBadgesOfLog = (clientId, logId) =>
    useWithWorkoutBadges(clientId, useSnapshot({ clientId, resource: 'badges' }).items).filter(
        badge => badge.detail?.logId === logId,
    );
