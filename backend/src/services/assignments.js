import { followPlan, lastDayOf, resume, statusOn } from '@damson/domain/assignments';
import { addDays, dayIn } from '@damson/domain/dates';
import { placeWorkouts } from '@damson/domain/schedule';
import { and, eq, gte, inArray, ne, or, sql } from 'drizzle-orm';
import { lockWorkoutsOf, replaceWorkouts, saveWithLastDay, withScheduleOf } from '../db/schedule.js';
import { users } from '../db/schema/accounts.js';
import { plans } from '../db/schema/library.js';
import { assignments, scheduledWorkouts } from '../db/schema/schedule.js';
import { invalid, notFound } from '../refusals.js';

const update = (tx, { id }, changes) => tx.update(assignments).set(changes).where(eq(assignments.id, id));

/** Undefined when no one has this id. */
const findAssignment = async (tx, clientId, id) => {
    const [assignment] = await tx.select().from(assignments).where(eq(assignments.id, id));
    if (assignment && assignment.clientId !== clientId) {
        throw notFound();
    }
    return assignment;
};

const requireOwnPlan = async (tx, coachId, planId) => {
    const [plan] = await tx
        .select()
        .from(plans)
        .where(and(eq(plans.id, planId), eq(plans.coachId, coachId)))
        .for('key share');
    if (!plan) {
        throw notFound();
    }
    return plan;
};

/** Ends her plans, but for `exceptId`, before `day`. What she has started, and what lies earlier, stays. */
const endPlansFrom = async (tx, clientId, day, exceptId) => {
    const ending = and(eq(assignments.clientId, clientId), exceptId && ne(assignments.id, exceptId));
    const isLive = ne(assignments.status, 'done');
    const [live] = await tx.select().from(assignments).where(and(ending, isLive));
    // What a pause was holding goes too, or it would turn into missed workouts.
    const from = live?.pausedOn ?? day;

    await tx
        .delete(scheduledWorkouts)
        .where(
            and(
                eq(scheduledWorkouts.clientId, clientId),
                gte(scheduledWorkouts.date, from),
                inArray(scheduledWorkouts.state, ['scheduled', 'skipped']),
                exceptId && ne(scheduledWorkouts.assignmentId, exceptId),
            ),
        );
    await tx
        .update(assignments)
        .set({
            status: 'done',
            pausedOn: null,
            endDate: sql`least(${assignments.endDate}, ${addDays(from, -1)})`,
        })
        .where(and(ending, or(isLive, gte(assignments.endDate, from))));
};

const assign = async (tx, { client, today }, { id, planId, startDate }) => {
    const plan = await requireOwnPlan(tx, client.coachId, planId);
    const { title, weeks } = plan;
    await endPlansFrom(tx, client.id, startDate > today ? startDate : today);

    const endDate = lastDayOf({ startDate, weeks });
    const [assignment] = await tx
        .insert(assignments)
        .values({ id, clientId: client.id, planId, title, weeks, startDate, endDate })
        .returning();
    await replaceWorkouts(tx, assignment, { stored: placeWorkouts(plan, assignment) });
    return assignment;
};

const BECOMING = {
    paused: async (tx, assignment, today) => {
        await endPlansFrom(tx, assignment.clientId, today, assignment.id);
        await update(tx, assignment, { status: 'paused', pausedOn: today });
    },
    active: async (tx, assignment, today) => {
        const { pauses, moved } = resume(assignment, await lockWorkoutsOf(tx, assignment.id), today);
        await replaceWorkouts(tx, assignment, { stored: moved });
        await saveWithLastDay(tx, assignment, { status: 'active', pausedOn: null, pauses });
    },
    done: (tx, assignment, today) => endPlansFrom(tx, assignment.clientId, today),
};

/** A plan that is done stays done, so that a late replay cannot put it back in place of its successor. */
const moveToStatus = async (tx, assignment, status, today) => {
    if (status && ![status, 'done'].includes(statusOn(assignment, today))) {
        await BECOMING[status](tx, assignment, today);
    }
};

const requireSamePlacing = async (tx, client, assignment, { planId, startDate }) => {
    if (planId !== assignment.planId) {
        await requireOwnPlan(tx, client.coachId, planId);
        throw invalid({ planId: 'An assignment keeps its plan. Make a new one to replace it.' });
    }
    if (startDate !== assignment.startDate) {
        throw invalid({ startDate: 'An assignment keeps its start date. Make a new one to replace it.' });
    }
};

export const saveAssignment = ({ db }, { client, today }, input) =>
    withScheduleOf(db, client.id, async tx => {
        const stored = await findAssignment(tx, client.id, input.id);
        if (stored) {
            await requireSamePlacing(tx, client, stored, input);
        }
        await moveToStatus(tx, stored ?? (await assign(tx, { client, today }, input)), input.status, today);
    });

export const setAssignmentStatus = ({ db }, { client, today }, { id, status }) =>
    withScheduleOf(db, client.id, async tx => {
        const assignment = await findAssignment(tx, client.id, id);
        if (!assignment) {
            throw notFound();
        }
        await moveToStatus(tx, assignment, status, today);
    });

export const endActiveAssignment = ({ db }, clientId, today) =>
    withScheduleOf(db, clientId, tx => endPlansFrom(tx, clientId, today));

const bringUpToPlan = async (tx, plan, assignment, today) => {
    const workouts = await lockWorkoutsOf(tx, assignment.id);
    const { added, changed, removed } = followPlan(plan, assignment, workouts, today);
    await replaceWorkouts(tx, assignment, { removed, stored: [...changed, ...added] });
    await saveWithLastDay(tx, assignment, { title: plan.title, weeks: plan.weeks });
};

/** Carries a stored plan's edits to those of its coach's clients who are on it. */
export const updateUpcomingWorkouts = async ({ db, now, events }, plan) => {
    const { coachId } = plan;
    const followers = await db
        .select({ id: assignments.id, clientId: users.id, timeZone: users.timeZone })
        .from(assignments)
        .innerJoin(users, eq(users.id, assignments.clientId))
        .where(
            and(eq(assignments.planId, plan.id), ne(assignments.status, 'done'), eq(users.coachId, coachId)),
        )
        .orderBy(users.id);

    for (const { id, clientId, timeZone } of followers) {
        const today = dayIn(timeZone, now());
        await withScheduleOf(db, clientId, async tx => {
            const assignment = await findAssignment(tx, clientId, id);
            if (assignment && statusOn(assignment, today) !== 'done') {
                await bringUpToPlan(tx, plan, assignment, today);
            }
        });
        events.emit('recordsChanged', { clientId, coachId, resource: 'assignments' });
    }
};
