import { SNAPSHOT_PARTS } from '@damson/domain/snapshot';
import { z } from 'zod';

import { clientParams } from '../../http/shapes.js';

const querystring = z.object({
    parts: z
        .string()
        .transform(names => names.split(','))
        .pipe(z.array(z.enum(SNAPSHOT_PARTS)))
        .optional(),
});

const snapshotRoutes = async app => {
    const parts = app.snapshotParts;

    // Lazy, because the routes that add the parts may load after this one.
    const snapshot = z.lazy(() =>
        z.object(
            Object.fromEntries([...parts].map(([name, { record }]) => [name, z.array(record).optional()])),
        ),
    );

    app.get(
        '/snapshot',
        { schema: { params: clientParams, querystring, response: { 200: snapshot } } },
        async request => {
            const wanted = [...parts].filter(([name]) => request.query.parts?.includes(name) ?? true);
            return Object.fromEntries(
                await Promise.all(wanted.map(async ([name, { load }]) => [name, await load(request)])),
            );
        },
    );
};

export default snapshotRoutes;
