import { addDays } from '@damson/domain/dates';
import { entryIdOf, isDone, reviseSchedules } from '@damson/domain/habits';
import { required } from '@damson/domain/schemas/fields';
import { countStreaks, settleThrough, streakBadges, UNSETTLED } from '@damson/domain/streaks';
import { and, eq, gt, inArray, not } from 'drizzle-orm';

import { findRecord, requireRecord, saveRecord } from '../db/records.js';
import { badges } from '../db/schema/badges.js';
import { habitEntries, habits } from '../db/schema/habits.js';
import { invalid } from '../refusals.js';

// A week to fill in, after a fortnight without signal. An entry older than this means counting afresh.
const UNSETTLED_DAYS = 21;

/** Brings a habit's counts, its entries' `done` and its badges up to date after a change on `changedOn`. */
const recount = async ({ db, now }, stored, changedOn, today) => {
    const habit = changedOn <= stored.settledThrough ? { ...stored, ...UNSETTLED } : stored;
    const entries = await db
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
        await db
            .update(habitEntries)
            .set({ done: not(habitEntries.done) })
            .where(inArray(habitEntries.id, misjudged));
    }

    const settledDay = addDays(today, -UNSETTLED_DAYS);
    const settled = settledDay > (habit.settledThrough ?? '') && settleThrough(habit, entries, settledDay);
    if (settled) {
        await db.update(habits).set(settled).where(eq(habits.id, habit.id));
    }

    const counted = { ...habit, ...settled, ...countStreaks(habit, entries, today) };
    const earned = streakBadges(counted, now().toISOString());
    if (earned.length > 0) {
        await db.insert(badges).values(earned).onConflictDoNothing();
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

export const saveHabit = async (app, input, { today, byCoach }) => {
    const stored = await findRecord(app.db, habits, input);
    const merged = { active: true, ...stored, ...input };
    if (merged.kind === 'count' && !merged.targetCount) {
        throw invalid({ targetCount: required() });
    }
    const history = stored?.schedules ?? [];
    const schedules = reviseSchedules([...history, ...(input.schedules ?? [])], merged, today);
    // A coach can suggest a reminder on a new habit. From then on the time is the client's.
    const { reminderTime } = byCoach && stored ? stored : merged;
    const habit = await saveRecord(
        app.db,
        habits,
        { ...input, schedules, reminderTime },
        { startDate: today },
    );
    return recount(app, habit, firstDifference(history, schedules) ?? today, today);
};

export const saveHabitEntry = async (app, entry, today) => {
    const { clientId, habitId, date } = entry;
    const habit = await requireRecord(app.db, habits, { id: habitId, clientId });
    const saved = await saveRecord(app.db, habitEntries, {
        ...entry,
        id: entryIdOf(habitId, date),
        done: isDone(habit, entry),
    });
    await recount(app, habit, date, today);
    return saved;
};
