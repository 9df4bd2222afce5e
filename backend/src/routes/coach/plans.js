import { planInput, planRecord } from '@damson/domain/schemas/plans';

import { inTurn } from '../../http/inTurn.js';
import { asOnePage, idParams, noContent, pageOf } from '../../http/shapes.js';
import { deletePlan, plansOf, savePlan } from '../../services/plans.js';

const planRoutes = async app => {
    app.get(
        '/plans',
        { schema: { response: { 200: pageOf(planRecord) } } },
        asOnePage(({ user }) => plansOf(app, user.id)),
    );

    app.put(
        '/plans/:id',
        { schema: { params: idParams, body: planInput, response: { 200: planRecord } } },
        inTurn((app, { user, params, body }) => savePlan(app, { ...body, ...params, coachId: user.id })),
    );

    app.delete(
        '/plans/:id',
        { schema: { params: idParams, response: noContent } },
        inTurn((app, { user, params }) => deletePlan(app, { ...params, coachId: user.id })),
    );
};

export default planRoutes;
