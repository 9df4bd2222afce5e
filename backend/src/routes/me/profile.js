import { ownProfile, profileInput } from '@damson/domain/schemas/accounts';

import { updateUser, withCoachName } from '../../services/profiles.js';

const response = { 200: ownProfile };

const profileRoutes = async app => {
    app.get('', { schema: { response } }, ({ user }) => withCoachName(app, user));

    app.patch('', { schema: { body: profileInput, response } }, async ({ user, body }) =>
        withCoachName(app, await updateUser(app, user.id, body)),
    );
};

export default profileRoutes;
