import { lastDayOf, resume, statusOn } from '@damson/domain/assignments';
import { addDays } from '@damson/domain/dates';
import { placeWorkouts } from '@damson/domain/schedule';
import { and, eq, gte, inArray, ne, or, sql } from 'drizzle-orm';

import { findRecord, requireRecord } from '../db/records.js';
import {
    asWorkoutsOf,
    saveWithLastDay,
    storeWorkouts,
    updateAssignment,
    workoutsOf,
} from '../db/schedule.js';
import { plans } from '../db/schema/library.js';
import { assignments, scheduledWorkouts } from '../db/schema/schedule.js';
import { invalid } from '../refusals.js';

/** Ends her plans, but for `exceptId`, before `day`. What she has started, and what lies earlier, stays. */
export const endPlansFrom = async (db, clientId, day, exceptId) => {
    const ending = and(eq(assignments.clientId, clientId), exceptId && ne(assignments.id, exceptId));
    const isLive = ne(assignments.status, 'done');
    const [live] = await db.select().from(assignments).where(and(ending, isLive));
    // What a pause was holding goes too, or it would turn into missed workouts.
    const from = live?.pausedOn ?? day;

    await db
        .delete(scheduledWorkouts)
        .where(
            and(
                eq(scheduledWorkouts.clientId, clientId),
                gte(scheduledWorkouts.date, from),
                inArray(scheduledWorkouts.state, ['scheduled', 'skipped']),
                exceptId && ne(scheduledWorkouts.assignmentId, exceptId),
            ),
        );
    await db
        .update(assignments)
        .set({
            status: 'done',
            pausedOn: null,
            endDate: sql`least(${assignments.endDate}, ${addDays(from, -1)})`,
        })
        .where(and(ending, or(isLive, gte(assignments.endDate, from))));
};

const requirePlanFor = (db, { coachId }, id) => requireRecord(db, plans, { id, coachId });

const notBefore = (today, day) => (day > today ? day : today);

const assign = async (db, { client, today }, { id, planId, startDate }) => {
    const plan = await requirePlanFor(db, client, planId);
    const { title, weeks } = plan;
    await endPlansFrom(db, client.id, notBefore(today, startDate));

    const endDate = lastDayOf({ startDate, weeks });
    const [assignment] = await db
        .insert(assignments)
        .values({ id, clientId: client.id, planId, title, weeks, startDate, endDate })
        .returning();
    await storeWorkouts(db, asWorkoutsOf(assignment, placeWorkouts(plan, assignment)));
    return assignment;
};

const BECOMING = {
    paused: async (db, assignment, today) => {
        await endPlansFrom(db, assignment.clientId, today, assignment.id);
        await updateAssignment(db, assignment, { status: 'paused', pausedOn: today });
    },
    active: async (db, assignment, today) => {
        const { pauses, moved } = resume(assignment, await workoutsOf(db, assignment), today);
        await storeWorkouts(db, moved);
        await saveWithLastDay(db, assignment, { status: 'active', pausedOn: null, pauses });
    },
    // Ending a plan that is still to come leaves her the rest of the one before it.
    done: (db, { clientId, startDate }, today) => endPlansFrom(db, clientId, notBefore(today, startDate)),
};

/** A plan that is done stays done, so that a late replay cannot put it back in place of its successor. */
const moveToStatus = async (db, assignment, status, today) => {
    if (status && ![status, 'done'].includes(statusOn(assignment, today))) {
        await BECOMING[status](db, assignment, today);
    }
};

const requireSamePlacing = async (db, client, assignment, { planId, startDate }) => {
    if (planId !== assignment.planId) {
        await requirePlanFor(db, client, planId);
        throw invalid({ planId: 'An assignment keeps its plan. Make a new one to replace it.' });
    }
    if (startDate !== assignment.startDate) {
        throw invalid({ startDate: 'An assignment keeps its start date. Make a new one to replace it.' });
    }
};

export const saveAssignment = async ({ db }, { client, today }, input) => {
    const stored = await findRecord(db, assignments, input);
    if (stored) {
        await requireSamePlacing(db, client, stored, input);
    }
    await moveToStatus(db, stored ?? (await assign(db, { client, today }, input)), input.status, today);
};

export const setAssignmentStatus = async ({ db }, { today }, change) =>
    moveToStatus(db, await requireRecord(db, assignments, change), change.status, today);
