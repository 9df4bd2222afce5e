import { rosterEntry } from '@damson/domain/schemas/roster';
import { and, eq } from 'drizzle-orm';
import { users } from '../../db/schema/accounts.js';
import { idParams, noContent, pageOf } from '../../http/shapes.js';
import { notFound } from '../../refusals.js';
import { endCoachLink } from '../../services/coachLinks.js';
import { loadRoster } from '../../services/roster.js';

const rosterRoutes = async app => {
    app.get('/clients', { schema: { response: { 200: pageOf(rosterEntry) } } }, async ({ user }) => ({
        items: await loadRoster(app, user.id),
        next: null,
    }));

    app.delete(
        '/clients/:id',
        { schema: { params: idParams, response: noContent } },
        async ({ user, params }, reply) => {
            const [client] = await app.db
                .select()
                .from(users)
                .where(and(eq(users.id, params.id), eq(users.coachId, user.id)));
            if (!client) {
                throw notFound();
            }
            await endCoachLink(app, client);
            return reply.code(204).send();
        },
    );
};

export default rosterRoutes;
