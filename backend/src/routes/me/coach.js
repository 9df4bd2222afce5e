import { joinCoachInput, ownProfile } from '@damson/domain/schemas/accounts';

import { inTurn } from '../../http/inTurn.js';
import { endCoachLink, joinCoach } from '../../services/coachLinks.js';
import { ownProfileOf } from '../../services/profiles.js';

const response = { 200: ownProfile };

const coachLinkRoutes = async app => {
    app.post('/coach', { schema: { body: joinCoachInput, response } }, async ({ user, body }) =>
        ownProfileOf(app, await joinCoach(app, user, body.code)),
    );

    app.delete(
        '/coach',
        { schema: { response } },
        inTurn(async (app, { user }) => ownProfileOf(app, await endCoachLink(app, user))),
    );
};

export default coachLinkRoutes;
