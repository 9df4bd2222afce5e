import { addDays } from '@damson/domain/dates';
import { freshStart, hasNewTarget, reaches, reviewGoal } from '@damson/domain/goals';
import { firstDayBehind } from '@damson/domain/goalValues';
import { groupBy } from '@damson/domain/lists';
import { and, between, eq, max, or } from 'drizzle-orm';

import { recordOf, saveRecord } from '../db/clientRecords.js';
import { dailyStats } from '../db/schema/devices.js';
import { goals } from '../db/schema/goals.js';
import { measurements } from '../db/schema/measurements.js';
import { workoutLogs } from '../db/schema/training.js';

// Far longer than a phone keeps writes waiting, and it reads her goals after sending them.
const REVIEW_DAYS = 60;

const columnsOf = (table, names) => Object.fromEntries(names.map(name => [name, table[name]]));

const within = (table, spans) => or(...spans.map(([from, to]) => between(table.date, from, to)));

const loadReadings = async (db, clientId, site, spans) => {
    const ofSite = and(eq(measurements.clientId, clientId), eq(measurements.site, site));
    const latestDay = db
        .select({ date: max(measurements.date) })
        .from(measurements)
        .where(ofSite);
    return {
        readings: await db
            .select(columnsOf(measurements, ['id', 'site', 'date', 'value', 'source', 'recordedAt']))
            .from(measurements)
            .where(and(ofSite, or(within(measurements, spans), eq(measurements.date, latestDay)))),
    };
};

const loaderOf = (name, table, columns) => async (db, clientId, metric, spans) => ({
    [name]: await db
        .select(columnsOf(table, columns))
        .from(table)
        .where(and(eq(table.clientId, clientId), within(table, spans))),
});

const LOADERS = {
    weight: loadReadings,
    waist: loadReadings,
    workouts_per_week: loaderOf('logs', workoutLogs, ['date', 'source', 'startedAt', 'endedAt']),
    steps: loaderOf('stats', dailyStats, ['date', 'steps']),
    custom: () => ({}),
};

/** Leaves alone a goal that has been edited since it was read. */
const storeOutcome = (db, before, { status, achievedOn }) =>
    db
        .update(goals)
        .set({ status, achievedOn })
        .where(and(...['id', 'status', 'targetValue'].map(column => eq(goals[column], before[column]))));

/**
 * Gives each of `stored` its progress, and stores any change of status. Since this runs whenever goals are
 * read, nothing that writes a log, a reading or an import has to know about them.
 */
export const settleGoals = async ({ db }, stored, today) => {
    const since = addDays(today, -REVIEW_DAYS);

    const recordsFor = ([metric, group]) => {
        const achievedDays = group.map(goal => goal.achievedOn).filter(Boolean);
        const spans = [[since, today], ...achievedDays.map(day => [day, day])];
        const behind = spans.map(([from, to]) => [firstDayBehind(metric, from), to]);
        return [metric, LOADERS[metric](db, group[0].clientId, metric, behind)];
    };
    const records = new Map([...groupBy(stored, goal => goal.metric)].map(recordsFor));

    return Promise.all(
        stored.map(async goal => {
            const reviewed = reviewGoal(goal, await records.get(goal.metric), { today, since });
            if (reviewed.status !== goal.status || reviewed.achievedOn !== goal.achievedOn) {
                await storeOutcome(db, goal, reviewed);
            }
            return reviewed;
        }),
    );
};

/** A back-dated reading counts only while it is her latest, which may be over before goals are next read. */
export const settleGoalsReachedBy = async (app, { clientId, site, value }, today) => {
    const active = await app.db
        .select()
        .from(goals)
        .where(and(eq(goals.clientId, clientId), eq(goals.metric, site), eq(goals.status, 'active')));
    await settleGoals(
        app,
        active.filter(goal => reaches(goal, value)),
        today,
    );
};

export const saveGoal = async (app, goal, today) => {
    const [before] = await app.db
        .select()
        .from(goals)
        .where(recordOf(goals, goal.clientId, goal.id));
    const record = { ...(hasNewTarget(before, goal) && freshStart(today)), ...goal };
    return saveRecord(app.db, goals, record, { startDate: today, createdAt: app.now().toISOString() });
};
