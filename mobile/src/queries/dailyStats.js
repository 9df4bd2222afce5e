import { sortBy } from '@damson/domain/lists';

import { useSnapshot } from './records';

const oldestFirst = stats => sortBy(stats, stat => stat.date);

/** Recent steps and sleep, a row per day and source. */
export const useDailyStats = clientId =>
    useSnapshot({ clientId, resource: 'daily-stats', select: oldestFirst });
