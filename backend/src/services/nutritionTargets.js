import { NUTRIENTS } from '@damson/domain/schemas/nutrition';

import { recordOf, saveRecord } from '../db/clientRecords.js';
import { nutritionTargets } from '../db/schema/nutrition.js';

/** New figures apply from today unless dated. Sent under an old id, they leave its earlier days a copy. */
export const saveTarget = (app, target, today) =>
    app.db.transaction(async tx => {
        const [earlier] = await tx
            .select()
            .from(nutritionTargets)
            .where(recordOf(nutritionTargets, target.clientId, target.id))
            .for('update');
        const hasSameFigures = NUTRIENTS.every(nutrient => earlier?.[nutrient] === target[nutrient]);
        const startDate = target.startDate ?? (hasSameFigures ? earlier.startDate : today);
        if (hasSameFigures && startDate === earlier.startDate) {
            return earlier;
        }

        if (earlier && earlier.startDate <= today && earlier.startDate < startDate) {
            await tx.insert(nutritionTargets).values({ ...earlier, id: undefined });
        }
        return saveRecord(tx, nutritionTargets, { ...target, startDate, createdAt: app.now().toISOString() });
    });
