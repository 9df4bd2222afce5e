import { statusOn } from '@damson/domain/assignments';
import { dayIn } from '@damson/domain/dates';
import { groupBy } from '@damson/domain/lists';
import { and, desc, eq, ne } from 'drizzle-orm';

import { users } from '../db/schema/accounts.js';
import { plans } from '../db/schema/library.js';
import { assignments } from '../db/schema/schedule.js';
import { notFound } from '../refusals.js';
import { updateUpcomingWorkouts } from './assignments.js';
import { requireOwnExercises } from './exercises.js';

/** A Map from each plan's id to the unfinished assignments of it among her clients. */
const assignmentsByPlan = async ({ db, now }, coachId) => {
    const rows = await db
        .select({ assignment: assignments, timeZone: users.timeZone })
        .from(assignments)
        .innerJoin(users, eq(users.id, assignments.clientId))
        .where(and(eq(users.coachId, coachId), ne(assignments.status, 'done')));
    const unfinished = rows
        .filter(({ assignment, timeZone }) => statusOn(assignment, dayIn(timeZone, now())) !== 'done')
        .map(row => row.assignment);
    return groupBy(unfinished, assignment => assignment.planId);
};

const withClientCount = (plan, byPlan) => ({ ...plan, clientCount: byPlan.get(plan.id)?.length ?? 0 });

export const plansOf = async (app, coachId) => {
    const [rows, byPlan] = await Promise.all([
        app.db
            .select()
            .from(plans)
            .where(eq(plans.coachId, coachId))
            .orderBy(desc(plans.createdAt), plans.title),
        assignmentsByPlan(app, coachId),
    ]);
    return rows.map(plan => withClientCount(plan, byPlan));
};

export const savePlan = async (app, { updateUpcoming, ...plan }) => {
    const exerciseIds = plan.workouts.flatMap(workout => workout.items.map(item => item.exerciseId));

    await app.db.transaction(async tx => {
        await requireOwnExercises({ db: tx }, plan.coachId, exerciseIds);
        const { rowCount } = await tx
            .insert(plans)
            .values(plan)
            .onConflictDoUpdate({ target: plans.id, set: plan, setWhere: eq(plans.coachId, plan.coachId) });
        if (rowCount === 0) {
            throw notFound();
        }
    });
    if (updateUpcoming) {
        await updateUpcomingWorkouts(app, plan);
    }
    return withClientCount(plan, await assignmentsByPlan(app, plan.coachId));
};

/** Clients who are on the plan keep their workouts, which are copies. */
export const deletePlan = async (app, coachId, id) => {
    const followed = (await assignmentsByPlan(app, coachId)).get(id) ?? [];

    await app.db.delete(plans).where(and(eq(plans.id, id), eq(plans.coachId, coachId)));
    if ((await app.db.$count(plans, eq(plans.id, id))) > 0) {
        throw notFound();
    }
    for (const { clientId } of followed) {
        app.events.emit('recordsChanged', { clientId, coachId, resource: 'assignments' });
    }
};
