import { isDeepStrictEqual } from 'node:util';

import { followPlan, lastDayOf, statusOn } from '@damson/domain/assignments';
import { dayIn } from '@damson/domain/dates';
import { groupBy } from '@damson/domain/lists';
import { exerciseIdsIn } from '@damson/domain/schedule';
import { and, desc, eq, ne } from 'drizzle-orm';

import { deleteAll, saveRecords } from '../db/bulk.js';
import { deleteRecord, saveRecord } from '../db/records.js';
import { asWorkoutsOf, storeWorkouts, workoutsOfAll } from '../db/schedule.js';
import { users } from '../db/schema/accounts.js';
import { plans } from '../db/schema/library.js';
import { assignments, scheduledWorkouts } from '../db/schema/schedule.js';
import { requireOwnExercises } from './exercises.js';

/** `{ assignment, today }` for each of her clients who is on a plan, or on the one with `id`. */
const followersOf = async ({ db, now }, { coachId, id }, { lock = false } = {}) => {
    const isLive = and(ne(assignments.status, 'done'), id && eq(assignments.planId, id));
    const query = db
        .select({ assignment: assignments, timeZone: users.timeZone })
        .from(users)
        .innerJoin(assignments, eq(assignments.clientId, users.id))
        .where(and(eq(users.coachId, coachId), isLive));

    return (await (lock ? query.for('no key update') : query))
        .map(({ assignment, timeZone }) => ({ assignment, today: dayIn(timeZone, now()) }))
        .filter(({ assignment, today }) => statusOn(assignment, today) !== 'done');
};

const withClientCount = (plan, followers) => ({
    ...plan,
    clientCount: followers.filter(({ assignment }) => assignment.planId === plan.id).length,
});

const tell = ({ events }, followers, { coachId }) =>
    followers.forEach(({ assignment: { clientId } }) =>
        events.emit('recordsChanged', { clientId, coachId, resource: 'assignments' }),
    );

export const plansOf = async (app, coachId) => {
    const [rows, followers] = await Promise.all([
        app.db
            .select()
            .from(plans)
            .where(eq(plans.coachId, coachId))
            .orderBy(desc(plans.createdAt), plans.title),
        followersOf(app, { coachId }),
    ]);
    return rows.map(plan => withClientCount(plan, followers));
};

/** The rows to write so that one follower's `workouts` are up to the plan. */
const editsFor = (plan, { assignment, today }, workouts = []) => {
    const { added, changed, removed } = followPlan(plan, assignment, workouts, today);
    const before = new Map(workouts.map(workout => [workout.id, workout]));
    const replacedIds = new Set([...changed, ...removed].map(({ id }) => id));
    const after = [...workouts.filter(({ id }) => !replacedIds.has(id)), ...changed, ...added];
    const renamed = { ...assignment, title: plan.title, weeks: plan.weeks };

    return {
        added: asWorkoutsOf(assignment, added),
        changed: changed.filter(workout => !isDeepStrictEqual(workout, before.get(workout.id))),
        removedIds: removed.map(({ id }) => id),
        assignment: { ...renamed, endDate: lastDayOf(renamed, after) },
    };
};

// For all of them at once, since none can save anything until it is done.
const bringUpToPlan = async (db, plan, followers) => {
    const assignmentIds = followers.map(({ assignment }) => assignment.id);
    const workouts = groupBy(await workoutsOfAll(db, { assignmentIds }), workout => workout.assignmentId);
    const edits = followers.map(follower => editsFor(plan, follower, workouts.get(follower.assignment.id)));
    const all = kind => edits.flatMap(edit => edit[kind]);

    await deleteAll(db, scheduledWorkouts, all('removedIds'));
    await storeWorkouts(db, all('changed'));
    await storeWorkouts(db, all('added'));
    await saveRecords(db, assignments, all('assignment'));
};

/** With `updateUpcoming`, its edits reach all the clients who are on it, or none of them. */
export const savePlan = async (app, { updateUpcoming, ...input }) => {
    const followers = await followersOf(app, input, { lock: updateUpcoming });
    await requireOwnExercises(app, input.coachId, exerciseIdsIn(input.workouts));
    const plan = await saveRecord(app.db, plans, input);

    if (updateUpcoming) {
        await bringUpToPlan(app.db, plan, followers);
        tell(app, followers, plan);
    }
    return withClientCount(plan, followers);
};

/** Clients who are on the plan keep their workouts, which are copies. */
export const deletePlan = async (app, plan) => {
    const followers = await followersOf(app, plan);
    await deleteRecord(app.db, plans, plan);
    tell(app, followers, plan);
};
