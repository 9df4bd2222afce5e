import { sql } from 'drizzle-orm';
import { z } from 'zod';

import { Refusal } from '../../refusals.js';

const publicRoute = schema => ({ config: { public: true }, schema: { response: { 200: schema } } });

const statusRoutes = async app => {
    app.get('/health', publicRoute(z.object({ status: z.string() })), async () => {
        await app.db.execute(sql`select 1`).catch(() => {
            throw new Refusal(503, 'unavailable', 'The database is not answering.');
        });
        return { status: 'ok' };
    });

    app.get('/openapi.json', publicRoute(z.looseObject({})), async () => app.swagger());
};

export const prefixOverride = '';

export default statusRoutes;
