import { MAX_RECENT_MEALS } from '@damson/domain/meals';
import { and, desc, eq, gte } from 'drizzle-orm';

import { preparedList } from '../db/prepared.js';
import { deleteRecord, findRecord, saveRecord } from '../db/records.js';
import { meals } from '../db/schema/nutrition.js';
import { releaseUpload, takeUpload } from '../media/uploads.js';

export const recentMeals = preparedList((db, { clientId, from }) =>
    db
        .select()
        .from(meals)
        .where(and(eq(meals.clientId, clientId), gte(meals.date, from)))
        .orderBy(desc(meals.date), desc(meals.id))
        .limit(MAX_RECENT_MEALS),
);

export const saveMeal = async (app, meal) => {
    await takeUpload(app, { ownerId: meal.clientId, path: meal.photoPath, purpose: 'meal' });
    const earlier = await findRecord(app.db, meals, meal);
    const saved = await saveRecord(app.db, meals, meal);
    await releaseUpload(app, earlier?.photoPath, saved.photoPath);
    return saved;
};

export const deleteMeal = async (app, meal) => {
    await releaseUpload(app, (await deleteRecord(app.db, meals, meal))?.photoPath);
};
