import { derivedId } from '@damson/domain/ids';

import { exercises, plans } from '../db/schema/library.js';
import { STARTER_EXERCISES } from './exercises.js';
import { STARTER_PLANS } from './plans.js';

/** Gives a coach her own copy of the starters. The ids follow from hers, so a second call adds nothing. */
export const addStarterLibrary = async (app, coachId) => {
    const idOf = (...parts) => derivedId('starter', coachId, ...parts);

    const exerciseRows = Object.entries(STARTER_EXERCISES).map(([key, { easier, ...exercise }]) => ({
        type: 'reps',
        ...exercise,
        id: idOf(key),
        coachId,
        demonstration: key,
        easierId: easier && idOf(easier),
    }));
    const planRows = STARTER_PLANS.map(plan => ({
        ...plan,
        id: idOf(plan.title),
        coachId,
        workouts: plan.workouts.map(workout => ({
            ...workout,
            id: idOf(plan.title, workout.week, workout.dayOfWeek),
            items: workout.items.map(({ exercise, ...item }) => ({
                ...item,
                exerciseId: exerciseRows.find(row => row.demonstration === exercise).id,
            })),
        })),
    }));

    await app.db.insert(exercises).values(exerciseRows).onConflictDoNothing();
    await app.db.insert(plans).values(planRows).onConflictDoNothing();
};
