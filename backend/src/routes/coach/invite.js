import { z } from 'zod';

import { inviteCodeOf, renewInviteCode } from '../../services/inviteCodes.js';

const schema = { response: { 200: z.object({ code: z.string() }) } };

const inviteRoutes = async app => {
    app.get('/invite', { schema }, async ({ user }) => ({ code: await inviteCodeOf(app, user) }));

    app.post('/invite', { schema }, async ({ user }) => ({ code: await renewInviteCode(app, user) }));
};

export default inviteRoutes;
