import { eq, getTableColumns, sql } from 'drizzle-orm';

import { prepared } from '../db/prepared.js';
import { exercises, keptExercises } from '../db/schema/library.js';
import { scheduledWorkouts } from '../db/schema/schedule.js';
import { workoutLogs } from '../db/schema/training.js';

const libraryAndKept = prepared((db, { clientId, coachId }) =>
    db
        .select()
        .from(exercises)
        .where(eq(exercises.coachId, coachId))
        .union(
            db
                .select(getTableColumns(exercises))
                .from(exercises)
                .innerJoin(keptExercises, eq(keptExercises.exerciseId, exercises.id))
                .where(eq(keptExercises.clientId, clientId)),
        ),
);

/** Her coach's whole library, and what her history uses of earlier coaches'. */
export const exercisesOf = async ({ db }, client) => {
    const rows = await libraryAndKept(db, { clientId: client.id, coachId: client.coachId });

    // A video is for its coach's current clients.
    return rows.map(exercise =>
        client.coachId && exercise.coachId === client.coachId ? exercise : { ...exercise, videoPath: null },
    );
};

/**
 * For when she leaves a coach. Her history is searched once now, rather than on every start. The easier
 * alternatives go with it, since a log that is still on her phone may hold a swap.
 */
export const keepUsedExercises = ({ db }, clientId) =>
    db.execute(sql`
        with recursive used (id) as (
            select (entry ->> 'exerciseId')::uuid
            from (
                select ${scheduledWorkouts.items} as entries
                from ${scheduledWorkouts} where ${scheduledWorkouts.clientId} = ${clientId}
                union all
                select ${workoutLogs.sets} || ${workoutLogs.planned}
                from ${workoutLogs} where ${workoutLogs.clientId} = ${clientId}
            ) as history, jsonb_array_elements(entries) as entry
            union
            select ${exercises.easierId} from ${exercises} join used using (id)
        )
        insert into ${keptExercises} (client_id, exercise_id)
        select ${clientId}, id from used join ${exercises} using (id)
        on conflict do nothing
    `);
