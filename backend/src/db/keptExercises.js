import { groupBy } from '@damson/domain/lists';
import { exerciseIdsIn } from '@damson/domain/schedule';
import { and, eq, or, sql } from 'drizzle-orm';

import { prepared, preparedList } from './prepared.js';
import { exercises, keptExercises } from './schema/library.js';

// An exercise becomes a client's for good once it is in one of her workouts or logs, and so do its easier
// alternatives. A log that waited on her phone is therefore accepted, whatever became of her plan or coach.

const keepWithEasier = (db, pairs) =>
    db.execute(sql`
        with recursive reached (client_id, exercise_id) as (
            ${pairs}
            union
            select client_id, easier_id
            from reached join exercises on id = exercise_id where easier_id is not null
        )
        insert into kept_exercises (client_id, exercise_id) select * from reached
        on conflict do nothing`);

export const keepExercises = (db, clientId, ids) =>
    keepWithEasier(db, sql`select ${clientId}::uuid, unnest(${sql.param(ids)}::uuid[])`);

export const keepExercisesIn = (db, workouts) => {
    const lists = [...groupBy(workouts, workout => workout.clientId)].map(([client, own]) => ({
        client,
        ids: exerciseIdsIn(own),
    }));
    return keepWithEasier(
        db,
        sql`select client, unnest(ids)
            from json_to_recordset(${JSON.stringify(lists)}) as lists (client uuid, ids uuid[])`,
    );
};

/** Gives an exercise's easier alternative to those of its coach's clients who have the exercise. */
export const keepEasierOf = (db, { id, coachId }) =>
    keepWithEasier(
        db,
        sql`select client_id, exercise_id from kept_exercises join users on users.id = client_id
            where exercise_id = ${id} and coach_id = ${coachId}`,
    );

const keptIds = (db, clientId, where) =>
    db
        .select({ id: keptExercises.exerciseId })
        .from(keptExercises)
        .where(and(eq(keptExercises.clientId, clientId), where));

const keptAmong = prepared((db, { clientId, ids }) =>
    keptIds(db, clientId, sql`${keptExercises.exerciseId} = any(${ids})`),
);

export const unkeptAmong = async (db, clientId, ids) => {
    const kept = await keptAmong(db, { clientId, ids });
    return ids.filter(id => !kept.some(exercise => exercise.id === id));
};

export const libraryAndKept = preparedList((db, { id: clientId, coachId }) =>
    db
        .select()
        .from(exercises)
        .where(or(eq(exercises.coachId, coachId), sql`${exercises.id} = any(array${keptIds(db, clientId)})`)),
);
