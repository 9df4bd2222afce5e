import { importInput, importReport } from '@damson/domain/schemas/devices';

import { onlyClient } from '../../http/guards.js';
import { inTurn } from '../../http/inTurn.js';
import { clientParams } from '../../http/shapes.js';
import { importRecords } from '../../imports/importRecords.js';

const importRoutes = async app => {
    app.post(
        '/imports',
        {
            preValidation: onlyClient,
            schema: { params: clientParams, body: importInput, response: { 200: importReport } },
        },
        inTurn((app, { client, body, today }) => importRecords(app, client, body, today)),
    );
};

export default importRoutes;
