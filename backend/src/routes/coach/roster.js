import { clientProfile } from '@damson/domain/schemas/accounts';
import { eq } from 'drizzle-orm';

import { users } from '../../db/schema/accounts.js';
import { pageOf } from '../../http/shapes.js';

const rosterRoutes = async app => {
    app.get('/clients', { schema: { response: { 200: pageOf(clientProfile) } } }, async ({ user }) => ({
        items: await app.db.select().from(users).where(eq(users.coachId, user.id)),
        next: null,
    }));
};

export default rosterRoutes;
