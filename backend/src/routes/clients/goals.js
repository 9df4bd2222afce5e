import { goalChange, goalInput, goalRecord } from '@damson/domain/schemas/goals';

import { deleteRecord } from '../../db/records.js';
import { goals } from '../../db/schema/goals.js';
import { inTurn } from '../../http/inTurn.js';
import { deleting, listing, pageQuery, saving } from '../../http/shapes.js';
import { changeGoal, listGoals, recentGoals, saveGoal } from '../../services/goals.js';

const goalRoutes = async app => {
    app.snapshotParts.set('goals', {
        record: goalRecord,
        load: ({ client, today }) => recentGoals(app, client.id, today),
    });

    app.get('/goals', { schema: listing(goalRecord, pageQuery) }, ({ client, query, today }) =>
        listGoals(app, client.id, query, today),
    );

    app.put(
        '/goals/:id',
        { schema: saving(goalInput, goalRecord) },
        inTurn((app, { params, body, today }) => saveGoal(app, { ...body, ...params }, today)),
    );

    app.patch(
        '/goals/:id',
        { schema: saving(goalChange, goalRecord) },
        inTurn((app, { params, body, today }) => changeGoal(app, { ...body, ...params }, today)),
    );

    app.delete(
        '/goals/:id',
        { schema: deleting },
        inTurn(({ db }, { params }) => deleteRecord(db, goals, params)),
    );
};

export default goalRoutes;
