import { sql } from 'drizzle-orm';
import { customType, uuid } from 'drizzle-orm/pg-core';

/** From PostgreSQL's text or JSON, which is in UTC: '2027-01-11 07:00:00.25+00'. A Date would be far slower. */
export const toIsoInstant = text => {
    const milliseconds = text.slice(20, text.indexOf('+')).padEnd(3, '0');
    return `${text.slice(0, 10)}T${text.slice(11, 19)}.${milliseconds}Z`;
};

/** Read as an ISO string, so that the domain's rules see the same values here as on the phone. */
export const instant = customType({
    dataType: () => 'timestamp (3) with time zone',
    fromDriver: toIsoInstant,
});

export const timeOfDay = customType({ dataType: () => 'time', fromDriver: text => text.slice(0, 5) });

export const primaryId = () => uuid().primaryKey().defaultRandom();

export const insertedAt = () =>
    instant()
        .notNull()
        .default(sql`now()`);
