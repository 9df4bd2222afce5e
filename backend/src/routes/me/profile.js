import { ownProfile, profileInput } from '@damson/domain/schemas/accounts';

import { ownProfileOf, updateProfile } from '../../services/profiles.js';

const response = { 200: ownProfile };

const profileRoutes = async app => {
    app.get('', { schema: { response } }, ({ user }) => ownProfileOf(app, user));

    app.patch('', { schema: { body: profileInput, response } }, async ({ user, claims, body }) =>
        ownProfileOf(app, await updateProfile(app, user, claims.signInId, body)),
    );
};

export default profileRoutes;
