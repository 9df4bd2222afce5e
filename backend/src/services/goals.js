import { addDays } from '@damson/domain/dates';
import { freshStart, hasNewTarget, reaches, reviewGoal } from '@damson/domain/goals';
import { groupBy } from '@damson/domain/lists';
import { and, desc, eq } from 'drizzle-orm';

import { readGoalFacts } from '../db/goalFacts.js';
import { prepared } from '../db/prepared.js';
import { changeRecord, findRecord, listRecords, saveRecord } from '../db/records.js';
import { goals } from '../db/schema/goals.js';

const GOALS_IN_SNAPSHOT = 100;

// Far longer than a phone keeps writes waiting, and it reads her goals after sending them.
const REVIEW_DAYS = 60;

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
const settleGoals = async ({ db }, stored, today) => {
    const since = addDays(today, -REVIEW_DAYS);
    const byMetric = [...groupBy(stored, goal => goal.metric)];
    const records = new Map(byMetric.map(([metric, group]) => [metric, readGoalFacts(db, group, since)]));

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

const activeThenNewest = prepared((db, { clientId }) =>
    db
        .select()
        .from(goals)
        .where(eq(goals.clientId, clientId))
        .orderBy(desc(eq(goals.status, 'active')), desc(goals.createdAt))
        .limit(GOALS_IN_SNAPSHOT),
);

export const recentGoals = async (app, clientId, today) =>
    settleGoals(app, await activeThenNewest(app.db, { clientId }), today);

export const listGoals = async (app, clientId, query, today) => {
    const { items, next } = await listRecords(app.db, goals, clientId, query, { by: 'createdAt' });
    return { items: await settleGoals(app, items, today), next };
};

const settleGoal = async (app, goal, today) => (await settleGoals(app, [goal], today))[0];

export const saveGoal = async (app, goal, today) => {
    const before = await findRecord(app.db, goals, goal);
    const record = { ...(hasNewTarget(before, goal) && freshStart(today)), ...goal };
    const defaults = { startDate: today, createdAt: app.now().toISOString() };
    return settleGoal(app, await saveRecord(app.db, goals, record, defaults), today);
};

export const changeGoal = async (app, changes, today) =>
    settleGoal(app, await changeRecord(app.db, goals, changes), today);
