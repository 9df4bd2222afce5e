import { isDeepStrictEqual } from 'node:util';

import { ownProfile, profileInput } from '@damson/domain/schemas/accounts';

import { inTurn } from '../../http/inTurn.js';
import { ownProfileOf, updateProfile } from '../../services/profiles.js';

const response = { 200: ownProfile };

// The phone sends it on every start, which is not worth a transaction.
const onlyRepeatsTimeZone = ({ body, user }) => isDeepStrictEqual(body, { timeZone: user.timeZone });

const profileRoutes = async app => {
    const read = ({ user }) => ownProfileOf(app, user);

    const update = inTurn(async (app, { user, claims, body }) =>
        ownProfileOf(app, await updateProfile(app, user, claims.signInId, body)),
    );

    app.get('', { schema: { response } }, read);

    app.patch('', { schema: { body: profileInput, response } }, (request, reply) =>
        onlyRepeatsTimeZone(request) ? read(request) : update(request, reply),
    );
};

export default profileRoutes;
