import { addDays, eachDay } from '@damson/domain/dates';
import { freshStart, hasNewTarget, reaches, reviewGoal } from '@damson/domain/goals';
import { firstDayBehind } from '@damson/domain/goalValues';
import { groupBy } from '@damson/domain/lists';
import { and, eq, gte, max, sql } from 'drizzle-orm';

import { recordOf, saveRecord } from '../db/clientRecords.js';
import { opaque, prepared } from '../db/prepared.js';
import { dailyStats } from '../db/schema/devices.js';
import { goals } from '../db/schema/goals.js';
import { measurements } from '../db/schema/measurements.js';
import { workoutLogs } from '../db/schema/training.js';

// Far longer than a phone keeps writes waiting, and it reads her goals after sending them.
const REVIEW_DAYS = 60;

const columnsOf = (table, names) => Object.fromEntries(names.map(name => [name, table[name]]));

/** Her rows from the day `from` on, and those on `otherDays`: two index searches, where `or` can be a scan. */
const rowsOn = (db, table, columns, { clientId, from, otherDays }, where) => {
    const dated = (...conditions) =>
        db
            .select(columnsOf(table, columns))
            .from(table)
            .where(and(eq(table.clientId, opaque(clientId, 'uuid')), where, ...conditions));
    const firstDay = opaque(from, 'date');
    return dated(gte(table.date, firstDay)).unionAll(
        dated(
            sql`${table.date} = any(array(select day from unnest(${otherDays}::date[]) as day where day < ${firstDay}))`,
        ),
    );
};

const readReadings = prepared((db, { clientId, metric, from, otherDays }) => {
    const ofSite = eq(measurements.site, opaque(metric, 'text'));
    const latestDay = db
        .select({ date: max(measurements.date) })
        .from(measurements)
        .where(and(eq(measurements.clientId, opaque(clientId, 'uuid')), ofSite));
    const withLatest = sql`(${otherDays}::date[] || ${latestDay})`;
    const columns = ['id', 'site', 'date', 'value', 'source', 'recordedAt'];
    return rowsOn(db, measurements, columns, { clientId, from, otherDays: withLatest }, ofSite);
});

const readLogs = prepared((db, wanted) =>
    rowsOn(db, workoutLogs, ['date', 'source', 'startedAt', 'endedAt'], wanted),
);

const readStats = prepared((db, wanted) => rowsOn(db, dailyStats, ['date', 'steps'], wanted));

const loaderOf = (name, read) => async (db, wanted) => ({ [name]: await read(db, wanted) });

const LOADERS = {
    weight: loaderOf('readings', readReadings),
    waist: loaderOf('readings', readReadings),
    workouts_per_week: loaderOf('logs', readLogs),
    steps: loaderOf('stats', readStats),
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
        const otherDays = achievedDays.flatMap(day => eachDay(firstDayBehind(metric, day), day));
        const from = firstDayBehind(metric, since);
        return [metric, LOADERS[metric](db, { clientId: group[0].clientId, metric, from, otherDays })];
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
