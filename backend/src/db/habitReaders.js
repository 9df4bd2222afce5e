import { groupBy } from '@damson/domain/lists';
import { countStreaks } from '@damson/domain/streaks';
import { and, eq, gt, sql } from 'drizzle-orm';

import { prepared, preparedList } from './prepared.js';
import { listRecords, requireRecord } from './records.js';
import { habitEntries, habits } from './schema/habits.js';

/** Each habit's unsettled entries, and a fortnight more, which fills this month's calendar. */
export const recentHabitEntries = preparedList((db, { clientId }) => {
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

/** With their streaks, which are counted from the promise of `recentHabitEntries`. */
export const listHabits = async (db, clientId, today, loadingEntries) => {
    const [stored, entries] = await Promise.all([herHabits(db, { clientId }), loadingEntries]);
    const entriesOf = groupBy(entries, entry => entry.habitId);
    return stored.map(habit => ({ ...habit, ...countStreaks(habit, entriesOf.get(habit.id) ?? [], today) }));
};

export const listHabitEntries = async (db, clientId, { habitId, ...query }) => {
    await requireRecord(db, habits, { id: habitId, clientId });
    return listRecords(db, habitEntries, clientId, query, { where: eq(habitEntries.habitId, habitId) });
};
