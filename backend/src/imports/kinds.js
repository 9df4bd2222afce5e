import { hash } from 'node:crypto';

import { dayIn } from '@damson/domain/dates';

import { measurements } from '../db/schema/measurements.js';
import { meals } from '../db/schema/nutrition.js';
import { workoutLogs } from '../db/schema/training.js';

/**
 * For each kind of record: the `columns` that a provider fills, how to `complete` what it left out, and the
 * `table` in which she can edit or delete it. A daily stat has none, since it only joins its day's row.
 */
export const KINDS = {
    daily_stat: {
        columns: ['date', 'steps', 'sleepMin'],
        complete: ({ source }, { provider }) => ({ source: source ?? provider }),
    },
    measurement: {
        table: measurements,
        columns: ['date', 'site', 'value'],
        complete: ({ recordedAt }, { receivedAt }) => ({ recordedAt: recordedAt ?? receivedAt }),
    },
    meal: {
        table: meals,
        columns: ['date', 'time', 'slot', 'name', 'kcal', 'proteinG', 'carbsG', 'fatG', 'note'],
    },
    workout: {
        table: workoutLogs,
        columns: ['date', 'title', 'startedAt', 'endedAt', 'sets', 'note'],
        complete: ({ date, startedAt }, { timeZone }) => ({ date: date ?? dayIn(timeZone, startedAt) }),
    },
};

export const fingerprintOf = (kind, row) =>
    hash('sha256', JSON.stringify([row.source, ...KINDS[kind].columns.map(name => row[name])]), 'base64url');
