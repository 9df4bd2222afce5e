import { firstRecentDay } from '@damson/domain/meals';
import { maySetTarget } from '@damson/domain/nutritionTargets';
import { targetInput, targetRecord } from '@damson/domain/schemas/nutrition';

import { deleteRecord, listRecords } from '../../db/records.js';
import { nutritionTargets } from '../../db/schema/nutrition.js';
import { inTurn } from '../../http/inTurn.js';
import { datedQuery, deleting, listing, saving } from '../../http/shapes.js';
import { forbidden } from '../../refusals.js';
import { recentTargets, saveTarget } from '../../services/nutritionTargets.js';

const onlyWhoSetsIt = async ({ user, client }) => {
    if (!maySetTarget(user, client.id)) {
        throw forbidden('Your coach sets your nutrition target.');
    }
};

const nutritionTargetRoutes = async app => {
    app.snapshotParts.set('nutrition-targets', {
        record: targetRecord,
        load: ({ params, today }) => recentTargets(app.db, { ...params, from: firstRecentDay(today) }),
    });

    app.get('/nutrition-targets', { schema: listing(targetRecord, datedQuery) }, ({ client, query }) =>
        listRecords(app.db, nutritionTargets, client.id, query, { by: 'startDate' }),
    );

    app.put(
        '/nutrition-targets/:id',
        { schema: saving(targetInput, targetRecord), preValidation: onlyWhoSetsIt },
        inTurn((app, { params, body, today }) => saveTarget(app, { ...body, ...params }, today)),
    );

    app.delete(
        '/nutrition-targets/:id',
        { schema: deleting, preValidation: onlyWhoSetsIt },
        inTurn(({ db }, { params }) => deleteRecord(db, nutritionTargets, params)),
    );
};

export default nutritionTargetRoutes;
