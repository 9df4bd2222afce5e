import { deviceLinkInput, deviceLinkRecord } from '@damson/domain/schemas/devices';
import { and, eq, ne } from 'drizzle-orm';

import { deleteRecord, saveRecord } from '../../db/clientRecords.js';
import { withScheduleOf } from '../../db/schedule.js';
import { prepared } from '../../db/prepared.js';
import { deviceLinks } from '../../db/schema/devices.js';
import { onlyClient } from '../../http/guards.js';
import { clientParams, noContent, pageOf, recordParams } from '../../http/shapes.js';

/** She has one link to a provider, so a new one takes over from any other. */
const saveLink = (db, link) =>
    withScheduleOf(db, link.clientId, async tx => {
        const { id, clientId, provider } = deviceLinks;
        const [earlier] = await tx
            .delete(deviceLinks)
            .where(and(eq(clientId, link.clientId), eq(provider, link.provider), ne(id, link.id)))
            .returning({ lastSyncAt: deviceLinks.lastSyncAt });
        return saveRecord(tx, deviceLinks, link, earlier);
    });

const herLinks = prepared((db, { clientId }) =>
    db.select().from(deviceLinks).where(eq(deviceLinks.clientId, clientId)).orderBy(deviceLinks.provider),
);

const deviceLinkRoutes = async app => {
    const load = ({ client }) => herLinks(app.db, { clientId: client.id });

    app.snapshotParts.set('device-links', { record: deviceLinkRecord, load });

    app.get(
        '/device-links',
        { schema: { params: clientParams, response: { 200: pageOf(deviceLinkRecord) } } },
        async request => ({ items: await load(request), next: null }),
    );

    app.put(
        '/device-links/:id',
        {
            preValidation: onlyClient,
            schema: { params: recordParams, body: deviceLinkInput, response: { 200: deviceLinkRecord } },
        },
        ({ client, params, body }) => saveLink(app.db, { ...body, id: params.id, clientId: client.id }),
    );

    app.delete(
        '/device-links/:id',
        { preValidation: onlyClient, schema: { params: recordParams, response: noContent } },
        async ({ client, params }, reply) => {
            await deleteRecord(app.db, deviceLinks, client.id, params.id);
            return reply.code(204).send();
        },
    );
};

export default deviceLinkRoutes;
