import { addDays } from '@damson/domain/dates';
import { entryIdOf, isDone, reviseSchedules } from '@damson/domain/habits';
import { groupBy } from '@damson/domain/lists';
import { required } from '@damson/domain/schemas/fields';
import { countStreaks, settleThrough, streakBadges, UNSETTLED } from '@damson/domain/streaks';
import { and, eq, gt, inArray, not, sql } from 'drizzle-orm';

import { recordOf, saveRecord } from '../db/clientRecords.js';
import { prepared } from '../db/prepared.js';
import { badges } from '../db/schema/badges.js';
import { habitEntries, habits } from '../db/schema/habits.js';
import { invalid, notFound } from '../refusals.js';

// A week to fill in, after a fortnight without signal. An entry older than this means counting afresh.
const UNSETTLED_DAYS = 21;

const lockHabit = async (tx, clientId, id) =>
    (
        await tx
            .select()
            .from(habits)
            .where(recordOf(habits, clientId, id))
            .for('update')
    )[0];

/** Brings a habit's counts, its entries' `done` and its badges up to date after a change on `changedOn`. */
const recount = async (app, tx, stored, changedOn, today) => {
    const habit = changedOn <= stored.settledThrough ? { ...stored, ...UNSETTLED } : stored;
    const entries = await tx
        .select()
        .from(habitEntries)
        .where(
            and(
                eq(habitEntries.habitId, habit.id),
                gt(habitEntries.date, habit.settledThrough ?? '-infinity'),
            ),
        );

    const misjudged = entries.filter(entry => entry.done !== isDone(habit, entry)).map(entry => entry.id);
    if (misjudged.length > 0) {
        await tx
            .update(habitEntries)
            .set({ done: not(habitEntries.done) })
            .where(inArray(habitEntries.id, misjudged));
    }

    const settledDay = addDays(today, -UNSETTLED_DAYS);
    const settled = settledDay > (habit.settledThrough ?? '') && settleThrough(habit, entries, settledDay);
    if (settled) {
        await tx.update(habits).set(settled).where(eq(habits.id, habit.id));
    }

    const counted = { ...habit, ...settled, ...countStreaks(habit, entries, today) };
    const earned = streakBadges(counted, app.now().toISOString());
    if (earned.length > 0) {
        await tx.insert(badges).values(earned).onConflictDoNothing();
    }
    return counted;
};

const firstDifference = (before, after) => {
    const describe = ({ from, days, target }) => `${from} ${days} ${target}`;
    const [was, is] = [before.map(describe), after.map(describe)];
    return [...was, ...is]
        .filter(text => was.includes(text) !== is.includes(text))
        .sort()[0]
        ?.slice(0, 10);
};

export const saveHabit = (app, { clientId, id, input, today, byCoach }) =>
    app.db.transaction(async tx => {
        const stored = await lockHabit(tx, clientId, id);
        const merged = { active: true, ...stored, ...input };
        if (merged.kind === 'count' && !merged.targetCount) {
            throw invalid({ targetCount: required() });
        }
        const history = stored?.schedules ?? [];
        const schedules = reviseSchedules([...history, ...(input.schedules ?? [])], merged, today);
        // A coach can suggest a reminder on a new habit. From then on the time is the client's.
        const { reminderTime } = byCoach && stored ? stored : merged;
        const habit = await saveRecord(
            tx,
            habits,
            { ...input, id, clientId, schedules, reminderTime },
            { startDate: today },
        );
        return recount(app, tx, habit, firstDifference(history, schedules) ?? today, today);
    });

export const saveHabitEntry = (app, { clientId, habitId, date, value, today }) =>
    app.db.transaction(async tx => {
        const habit = await lockHabit(tx, clientId, habitId);
        if (!habit) {
            throw notFound();
        }
        const done = isDone(habit, { date, value });
        const entry = await saveRecord(tx, habitEntries, {
            id: entryIdOf(habitId, date),
            clientId,
            habitId,
            date,
            value,
            done,
        });
        await recount(app, tx, habit, date, today);
        return entry;
    });

/** Each habit's unsettled entries, and a fortnight more, which fills this month's calendar. */
export const recentHabitEntries = prepared((db, { clientId }) => {
    const { id, habitId, date, value, done } = habitEntries;
    const recent = db
        .select({ id, habitId, date, value, done })
        .from(habitEntries)
        .where(and(eq(habitId, habits.id), gt(date, sql`${habits.settledThrough} - 14`)))
        .orderBy(date)
        .as('recent');
    return db
        .select({
            id: recent.id,
            habitId: recent.habitId,
            date: recent.date,
            value: recent.value,
            done: recent.done,
        })
        .from(habits)
        .crossJoinLateral(recent)
        .where(eq(habits.clientId, clientId));
});

const herHabits = prepared((db, { clientId }) =>
    db.select().from(habits).where(eq(habits.clientId, clientId)).orderBy(habits.createdAt),
);

export const listHabits = async (
    app,
    clientId,
    today,
    loadingEntries = recentHabitEntries(app.db, { clientId }),
) => {
    const [stored, entries] = await Promise.all([herHabits(app.db, { clientId }), loadingEntries]);
    const entriesOf = groupBy(entries, entry => entry.habitId);
    return stored.map(habit => ({ ...habit, ...countStreaks(habit, entriesOf.get(habit.id) ?? [], today) }));
};
