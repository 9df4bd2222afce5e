import { firstRecentDay } from '@damson/domain/meals';
import { mealInput, mealRecord } from '@damson/domain/schemas/nutrition';

import { listRecords } from '../../db/records.js';
import { meals } from '../../db/schema/nutrition.js';
import { noFutureDate, onlyClient } from '../../http/guards.js';
import { inTurn } from '../../http/inTurn.js';
import { datedQuery, deleting, listing, saving } from '../../http/shapes.js';
import { deleteMeal, recentMeals, saveMeal } from '../../services/meals.js';

const mealRoutes = async app => {
    app.snapshotParts.set('meals', {
        record: mealRecord,
        load: ({ params, today }) => recentMeals(app.db, { ...params, from: firstRecentDay(today) }),
    });

    app.get('/meals', { schema: listing(mealRecord, datedQuery) }, ({ client, query }) =>
        listRecords(app.db, meals, client.id, query),
    );

    app.put(
        '/meals/:id',
        { schema: saving(mealInput, mealRecord), preValidation: onlyClient, preHandler: noFutureDate },
        inTurn((app, { params, body }) => saveMeal(app, { ...body, ...params })),
    );

    app.delete(
        '/meals/:id',
        { schema: deleting, preValidation: onlyClient },
        inTurn((app, { params }) => deleteMeal(app, params)),
    );
};

export default mealRoutes;
