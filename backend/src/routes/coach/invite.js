import { z } from 'zod';

import { renewInviteCode } from '../../services/coachLinks.js';

const schema = { response: { 200: z.object({ code: z.string() }) } };

const inviteRoutes = async app => {
    app.get('/invite', { schema }, async ({ user }) => ({
        code: user.inviteCode ?? (await renewInviteCode(app, user.id)),
    }));

    app.post('/invite', { schema }, async ({ user }) => ({ code: await renewInviteCode(app, user.id) }));
};

export default inviteRoutes;
