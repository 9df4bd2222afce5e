import { eachDay } from '@damson/domain/dates';
import { firstDayBehind } from '@damson/domain/goalValues';
import { and, eq, max, sql } from 'drizzle-orm';

import { opaque, preparedList } from './prepared.js';
import { dailyStats } from './schema/devices.js';
import { measurements } from './schema/measurements.js';
import { workoutLogs } from './schema/training.js';

const columnsOf = (table, names) => Object.fromEntries(names.map(name => [name, table[name]]));

/** Her rows from the day `from` on, and those on `otherDays`: an index search each, where `or` can be a scan. */
const rowsOn = (db, table, columns, { clientId, from, otherDays }, where) => {
    const spans = sql`(
        select ${opaque(from, 'date')}, 'infinity'::date
        union select day, day from unnest(${otherDays}::date[]) as day where day < ${from}
    ) as span (first_day, last_day)`;
    const inSpan = db
        .select(columnsOf(table, columns))
        .from(table)
        .where(
            and(
                eq(table.clientId, opaque(clientId, 'uuid')),
                where,
                sql`date between first_day and last_day`,
            ),
        )
        .orderBy(table.date)
        .as('in_span');
    return db.select(columnsOf(inSpan, columns)).from(spans).crossJoinLateral(inSpan);
};

const readReadings = preparedList((db, { clientId, metric, from, otherDays }) => {
    const ofSite = eq(measurements.site, opaque(metric, 'text'));
    const latestDay = db
        .select({ date: max(measurements.date) })
        .from(measurements)
        .where(and(eq(measurements.clientId, opaque(clientId, 'uuid')), ofSite));
    const withLatest = sql`(${otherDays}::date[] || ${latestDay})`;
    const columns = ['id', 'site', 'date', 'value', 'source', 'recordedAt'];
    return rowsOn(db, measurements, columns, { clientId, from, otherDays: withLatest }, ofSite);
});

const readLogs = preparedList((db, wanted) =>
    rowsOn(db, workoutLogs, ['date', 'source', 'startedAt', 'endedAt'], wanted),
);

const readStats = preparedList((db, wanted) => rowsOn(db, dailyStats, ['date', 'steps'], wanted));

const loaderOf = (name, read) => async (db, wanted) => ({ [name]: await read(db, wanted) });

const LOADERS = {
    weight: loaderOf('readings', readReadings),
    waist: loaderOf('readings', readReadings),
    workouts_per_week: loaderOf('logs', readLogs),
    steps: loaderOf('stats', readStats),
    custom: () => ({}),
};

/** The records that judge a client's goals of one metric: from the day `since`, and on each day of achievement. */
export const readGoalFacts = (db, goals, since) => {
    const [{ clientId, metric }] = goals;
    const achievedDays = goals.map(goal => goal.achievedOn).filter(Boolean);
    const otherDays = achievedDays.flatMap(day => eachDay(firstDayBehind(metric, day), day));
    return LOADERS[metric](db, { clientId, metric, from: firstDayBehind(metric, since), otherDays });
};
