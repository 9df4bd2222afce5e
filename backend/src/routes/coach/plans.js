import { planInput, planRecord } from '@damson/domain/schemas/plans';

import { idParams, noContent, pageOf } from '../../http/shapes.js';
import { deletePlan, plansOf, savePlan } from '../../services/plans.js';

const planRoutes = async app => {
    app.get('/plans', { schema: { response: { 200: pageOf(planRecord) } } }, async ({ user }) => ({
        items: await plansOf(app, user.id),
        next: null,
    }));

    app.put(
        '/plans/:id',
        { schema: { params: idParams, body: planInput, response: { 200: planRecord } } },
        ({ user, params, body }) => savePlan(app, { ...body, id: params.id, coachId: user.id }),
    );

    app.delete(
        '/plans/:id',
        { schema: { params: idParams, response: noContent } },
        async ({ user, params }, reply) => {
            await deletePlan(app, user.id, params.id);
            return reply.code(204).send();
        },
    );
};

export default planRoutes;
