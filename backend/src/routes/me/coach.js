import { inviteCode, ownProfile } from '@damson/domain/schemas/accounts';
import { z } from 'zod';

import { endCoachLink, joinCoach } from '../../services/coachLinks.js';
import { withCoachName } from '../../services/profiles.js';

const response = { 200: ownProfile };

const coachLinkRoutes = async app => {
    app.post(
        '/coach',
        { schema: { body: z.object({ code: inviteCode }), response } },
        async ({ user, body }) => withCoachName(app, await joinCoach(app, user, body.code)),
    );

    app.delete('/coach', { schema: { response } }, async ({ user }) =>
        withCoachName(app, await endCoachLink(app, user)),
    );
};

export default coachLinkRoutes;
