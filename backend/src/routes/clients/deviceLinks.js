import { deviceLinkInput, deviceLinkRecord } from '@damson/domain/schemas/devices';

import { deleteRecord } from '../../db/records.js';
import { deviceLinks } from '../../db/schema/devices.js';
import { onlyClient } from '../../http/guards.js';
import { inTurn } from '../../http/inTurn.js';
import { asOnePage, deleting, listing, saving } from '../../http/shapes.js';
import { deviceLinksOf, saveDeviceLink } from '../../services/deviceLinks.js';

const deviceLinkRoutes = async app => {
    const load = ({ params }) => deviceLinksOf(app.db, params);

    app.snapshotParts.set('device-links', { record: deviceLinkRecord, load });

    app.get('/device-links', { schema: listing(deviceLinkRecord) }, asOnePage(load));

    app.put(
        '/device-links/:id',
        { schema: saving(deviceLinkInput, deviceLinkRecord), preValidation: onlyClient },
        inTurn((app, { params, body }) => saveDeviceLink(app, { ...body, ...params })),
    );

    app.delete(
        '/device-links/:id',
        { schema: deleting, preValidation: onlyClient },
        inTurn(({ db }, { params }) => deleteRecord(db, deviceLinks, params)),
    );
};

export default deviceLinkRoutes;
