import { NUTRIENTS } from '@damson/domain/schemas/nutrition';
import { and, desc, eq, gte, lt } from 'drizzle-orm';

import { prepared } from '../db/prepared.js';
import { findRecord, saveRecord } from '../db/records.js';
import { nutritionTargets } from '../db/schema/nutrition.js';

const MAX_RECENT_TARGETS = 100;

/** With the one that applied before them. */
export const recentTargets = prepared((db, { clientId, from }) => {
    const { startDate, createdAt } = nutritionTargets;
    const starting = compare =>
        db
            .select()
            .from(nutritionTargets)
            .where(and(eq(nutritionTargets.clientId, clientId), compare(startDate, from)));
    return starting(lt)
        .orderBy(desc(startDate), desc(createdAt))
        .limit(1)
        .unionAll(starting(gte).orderBy(startDate).limit(MAX_RECENT_TARGETS));
});

/** New figures apply from today unless dated. Sent under an old id, they leave its earlier days a copy. */
export const saveTarget = async ({ db, now }, target, today) => {
    const earlier = await findRecord(db, nutritionTargets, target);
    const hasSameFigures = NUTRIENTS.every(nutrient => earlier?.[nutrient] === target[nutrient]);
    const startDate = target.startDate ?? (hasSameFigures ? earlier.startDate : today);
    if (hasSameFigures && startDate === earlier.startDate) {
        return earlier;
    }

    if (earlier && earlier.startDate <= today && earlier.startDate < startDate) {
        await db.insert(nutritionTargets).values({ ...earlier, id: undefined });
    }
    return saveRecord(db, nutritionTargets, { ...target, startDate, createdAt: now().toISOString() });
};
