import { and, eq, ne } from 'drizzle-orm';

import { prepared } from '../db/prepared.js';
import { saveRecord } from '../db/records.js';
import { deviceLinks } from '../db/schema/devices.js';

export const deviceLinksOf = prepared((db, { clientId }) =>
    db.select().from(deviceLinks).where(eq(deviceLinks.clientId, clientId)).orderBy(deviceLinks.provider),
);

const toProvider = ({ clientId, provider }) =>
    and(eq(deviceLinks.clientId, clientId), eq(deviceLinks.provider, provider));

/** She has one link to a provider, so a new one takes over from any other. */
export const saveDeviceLink = async ({ db }, link) => {
    const [earlier] = await db
        .delete(deviceLinks)
        .where(and(toProvider(link), ne(deviceLinks.id, link.id)))
        .returning({ lastSyncAt: deviceLinks.lastSyncAt });
    return saveRecord(db, deviceLinks, link, earlier);
};

/** Gives the link, or null if she has none to this provider. */
export const noteSync = async ({ db, now }, clientId, provider) => {
    const [link = null] = await db
        .update(deviceLinks)
        .set({ lastSyncAt: now().toISOString() })
        .where(toProvider({ clientId, provider }))
        .returning();
    return link;
};
