import { measurementInput, measurementRecord, site } from '@damson/domain/schemas/measurements';

import { deleteRecord } from '../../db/records.js';
import { measurements } from '../../db/schema/measurements.js';
import { noFutureDate, onlyClient } from '../../http/guards.js';
import { inTurn } from '../../http/inTurn.js';
import { datedQuery, deleting, listing, saving } from '../../http/shapes.js';
import { listReadings, recentReadings, saveReading } from '../../services/measurements.js';

const measurementRoutes = async app => {
    app.snapshotParts.set('measurements', {
        record: measurementRecord,
        load: ({ params }) => recentReadings(app.db, params),
    });

    app.get(
        '/measurements',
        { schema: listing(measurementRecord, datedQuery.extend({ site: site.optional() })) },
        ({ client, query }) => listReadings(app, client.id, query),
    );

    app.put(
        '/measurements/:id',
        {
            schema: saving(measurementInput, measurementRecord),
            preValidation: onlyClient,
            preHandler: noFutureDate,
        },
        inTurn((app, { params, body, today }) => saveReading(app, { ...body, ...params }, today)),
    );

    app.delete(
        '/measurements/:id',
        { schema: deleting, preValidation: onlyClient },
        inTurn(({ db }, { params }) => deleteRecord(db, measurements, params)),
    );
};

export default measurementRoutes;
