import { ownProfile } from '@damson/domain/schemas/accounts';
import { and, eq, getTableName, inArray, or } from 'drizzle-orm';

import { ownedTables } from '../db/ownedTables.js';
import { signIns } from '../db/schema/accounts.js';
import { messages } from '../db/schema/chat.js';
import { importLedger } from '../db/schema/devices.js';
import { exercises, keptExercises } from '../db/schema/library.js';
import { uploads } from '../db/schema/media.js';
import { exerciseResults, workoutLogs } from '../db/schema/training.js';
import { ownProfileOf } from '../services/profiles.js';

// Sign-ins are secrets. Uploads come as the files themselves, and kept exercises as names beside their ids.
// The import ledger holds only hashes, and exercise results only repeat her sets.
const LEFT_OUT = [signIns, uploads, keptExercises, importLedger, exerciseResults];

const PROFILE_FIELDS = Object.keys(ownProfile.omit({ pushToken: true, hasPassword: true }).shape);

const ORDER = [
    'date',
    'startDate',
    'startedAt',
    'time',
    'sentAt',
    'achievedAt',
    'earnedAt',
    'createdAt',
    'name',
];

/** What she wrote, and what her present coach wrote to her. */
const herMessages = ({ id, coachId }) =>
    or(eq(messages.senderId, id), coachId ? eq(messages.senderId, coachId) : undefined);

const sourcesOf = user => [
    ...ownedTables
        .filter(({ table }) => !LEFT_OUT.includes(table))
        .map(({ table, owners }) => ({
            table,
            where: and(
                or(...owners.map(owner => eq(owner, user.id))),
                table === messages ? herMessages(user) : undefined,
            ),
        })),
    { table: exercises, where: eq(exercises.coachId, user.id) },
];

const mentionsOfExercises = value =>
    value && typeof value === 'object'
        ? [...(value.exerciseId ? [value] : []), ...Object.values(value).flatMap(mentionsOfExercises)]
        : [];

/** Writes the name beside each exercise id, however deep: the exercises themselves are a coach's. */
const addExerciseNames = async ({ db }, rows) => {
    const mentions = mentionsOfExercises(rows);
    const found = await db
        .select({ id: exercises.id, name: exercises.name })
        .from(exercises)
        .where(inArray(exercises.id, [...new Set(mentions.map(mention => mention.exerciseId))]));
    const names = new Map(found.map(({ id, name }) => [id, name]));
    for (const mention of mentions) {
        mention.exerciseName = names.get(mention.exerciseId);
    }
};

/** Her records as `[name, rows]`, one table at a time. */
export async function* sheetsOf(app, user) {
    const profile = await ownProfileOf(app, user);
    yield ['profile', [Object.fromEntries(PROFILE_FIELDS.map(field => [field, profile[field]]))]];

    for (const { table, where } of sourcesOf(user)) {
        const rows = await app.db
            .select()
            .from(table)
            .where(where)
            .orderBy(...ORDER.map(column => table[column]).filter(Boolean));
        await addExerciseNames(app, rows);

        if (table === workoutLogs) {
            yield ['workout_logs', rows.map(({ sets, ...log }) => log)];
            yield [
                'workout_sets',
                rows.flatMap(({ id, date, sets }) => sets.map(set => ({ logId: id, date, ...set }))),
            ];
        } else {
            yield [getTableName(table), rows];
        }
    }
}
