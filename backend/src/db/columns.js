import { sql } from 'drizzle-orm';
import { customType, uuid } from 'drizzle-orm/pg-core';

/** Read as an ISO string, so that the domain's rules see the same values here as on the phone. */
export const instant = customType({
    dataType: () => 'timestamp (3) with time zone',
    fromDriver: text => new Date(text).toISOString(),
});

export const timeOfDay = customType({ dataType: () => 'time', fromDriver: text => text.slice(0, 5) });

export const primaryId = () => uuid().primaryKey().defaultRandom();

export const insertedAt = () =>
    instant()
        .notNull()
        .default(sql`now()`);
