import { rosterEntry } from '@damson/domain/schemas/roster';

import { lockClient } from '../../db/users.js';
import { inTurn } from '../../http/inTurn.js';
import { asOnePage, idParams, noContent, pageOf } from '../../http/shapes.js';
import { endCoachLink } from '../../services/coachLinks.js';
import { loadRoster } from '../../services/roster.js';

const rosterRoutes = async app => {
    app.get(
        '/clients',
        { schema: { response: { 200: pageOf(rosterEntry) } } },
        asOnePage(({ user }) => loadRoster(app, user.id)),
    );

    app.delete(
        '/clients/:id',
        { schema: { params: idParams, response: noContent } },
        inTurn(async (app, { user, params }) => endCoachLink(app, await lockClient(app.db, user, params.id))),
    );
};

export default rosterRoutes;
