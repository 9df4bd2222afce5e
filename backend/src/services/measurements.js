import { recentCountOf } from '@damson/domain/measurements';
import { SITES } from '@damson/domain/schemas/measurements';
import { and, desc, eq } from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/pg-core';

import { preparedList } from '../db/prepared.js';
import { listRecords, saveRecord } from '../db/records.js';
import { measurements } from '../db/schema/measurements.js';
import { settleGoalsReachedBy } from './goals.js';

export const recentReadings = preparedList((db, { clientId }) => {
    const latestOf = site =>
        db
            .select()
            .from(measurements)
            .where(and(eq(measurements.clientId, clientId), eq(measurements.site, site)))
            .orderBy(desc(measurements.date))
            .limit(recentCountOf(site));
    return unionAll(...SITES.map(latestOf));
});

export const listReadings = ({ db }, clientId, { site, ...query }) =>
    listRecords(db, measurements, clientId, query, { where: site && eq(measurements.site, site) });

export const saveReading = async (app, reading, today) => {
    const saved = await saveRecord(app.db, measurements, reading, { recordedAt: app.now().toISOString() });
    // A back-dated reading counts only while it is her latest, which may be over before goals are next read.
    if (saved.date < today) {
        await settleGoalsReachedBy(app, saved, today);
    }
    return saved;
};
