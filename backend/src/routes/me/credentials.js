import { codeInput, ownProfile, passwordChangeInput } from '@damson/domain/schemas/accounts';

import { updateUser } from '../../db/users.js';
import { noContent } from '../../http/shapes.js';
import { changePassword } from '../../services/accounts.js';
import { mailCode, spendCode } from '../../services/mailedCodes.js';
import { ownProfileOf } from '../../services/profiles.js';

const response = { 200: ownProfile };

const credentialRoutes = async app => {
    app.post('/email/code', { schema: { response: noContent } }, async ({ user }, reply) => {
        await mailCode(app, user.email, 'confirm');
        return reply.code(204).send();
    });

    app.post('/email/confirm', { schema: { body: codeInput, response } }, async ({ user, body }) => {
        if (!user.emailConfirmed) {
            await spendCode(app, { email: user.email, code: body.code }, 'confirm');
        }
        return ownProfileOf(app, await updateUser(app.db, user.id, { emailConfirmed: true }));
    });

    app.post(
        '/password',
        { schema: { body: passwordChangeInput, response } },
        async ({ user, claims, body }) =>
            ownProfileOf(app, await changePassword(app, user, claims.signInId, body)),
    );
};

export default credentialRoutes;
