import { recentCountOf } from '@damson/domain/measurements';
import { measurementInput, measurementRecord, site, SITES } from '@damson/domain/schemas/measurements';
import { and, desc, eq } from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/pg-core';

import { deleteRecord, listRecords, saveRecord } from '../../db/clientRecords.js';
import { prepared } from '../../db/prepared.js';
import { measurements } from '../../db/schema/measurements.js';
import { noFutureDate, onlyClient } from '../../http/guards.js';
import { clientParams, datedQuery, noContent, pageOf, recordParams } from '../../http/shapes.js';
import { settleGoalsReachedBy } from '../../services/goals.js';

const recentReadings = prepared((db, { clientId }) => {
    const latestOf = name =>
        db
            .select()
            .from(measurements)
            .where(and(eq(measurements.clientId, clientId), eq(measurements.site, name)))
            .orderBy(desc(measurements.date))
            .limit(recentCountOf(name));
    return unionAll(...SITES.map(latestOf));
});

const measurementRoutes = async app => {
    app.snapshotParts.set('measurements', {
        record: measurementRecord,
        load: ({ client }) => recentReadings(app.db, { clientId: client.id }),
    });

    app.get(
        '/measurements',
        {
            schema: {
                params: clientParams,
                querystring: datedQuery.extend({ site: site.optional() }),
                response: { 200: pageOf(measurementRecord) },
            },
        },
        ({ client, query }) =>
            listRecords(app.db, measurements, client.id, query, {
                where: query.site && eq(measurements.site, query.site),
            }),
    );

    app.put(
        '/measurements/:id',
        {
            schema: { params: recordParams, body: measurementInput, response: { 200: measurementRecord } },
            preHandler: [onlyClient, noFutureDate],
        },
        async ({ client, params, body, today }) => {
            const reading = { ...body, id: params.id, clientId: client.id };
            const saved = await saveRecord(app.db, measurements, reading, {
                recordedAt: app.now().toISOString(),
            });
            if (saved.date < today) {
                await settleGoalsReachedBy(app, saved, today);
            }
            return saved;
        },
    );

    app.delete(
        '/measurements/:id',
        { schema: { params: recordParams, response: noContent }, preHandler: onlyClient },
        async ({ client, params }, reply) => {
            await deleteRecord(app.db, measurements, client.id, params.id);
            return reply.code(204).send();
        },
    );
};

export default measurementRoutes;
