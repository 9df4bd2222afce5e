import { sql } from 'drizzle-orm';

import { recordOf, saveRecord } from '../db/clientRecords.js';
import { meals } from '../db/schema/nutrition.js';
import { discardUpload, requireOwnUpload } from '../media/uploads.js';

/** Stores a meal, and discards the photo that it no longer has. */
export const saveMeal = async (app, meal) => {
    const { id, clientId, photoPath } = meal;
    if (photoPath === undefined) {
        return saveRecord(app.db, meals, meal);
    }

    const { saved, earlier } = await app.db.transaction(async tx => {
        // A meal that is not stored yet has no row to lock.
        await tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${`meals/${id}`}, 0))`);
        if (photoPath) {
            await requireOwnUpload({ db: tx }, { ownerId: clientId, path: photoPath, purpose: 'meal' });
        }
        const [stored] = await tx
            .select()
            .from(meals)
            .where(recordOf(meals, clientId, id));
        return { saved: await saveRecord(tx, meals, meal), earlier: stored };
    });

    if (earlier?.photoPath !== photoPath) {
        await discardUpload(app, earlier?.photoPath);
    }
    return saved;
};
