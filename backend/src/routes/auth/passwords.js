import {
    addressInput,
    passwordResetInput,
    signInInput,
    signInRecord,
    signUpInput,
} from '@damson/domain/schemas/accounts';
import { eq } from 'drizzle-orm';

import { users } from '../../db/schema/accounts.js';
import { noContent } from '../../http/shapes.js';
import { noAccountLetter } from '../../mail/letters.js';
import { resetPassword, signInWithPassword, signUp } from '../../services/accounts.js';
import { mailCode, sendLetter, spendCode } from '../../services/mailedCodes.js';

const taking = (body, response = { 200: signInRecord }) => ({
    config: { public: true },
    schema: { body, response },
});

const passwordRoutes = async app => {
    app.post('/signup', taking(signUpInput), ({ body }) => signUp(app, body));

    app.post('/login', taking(signInInput), ({ body }) => signInWithPassword(app, body));

    // Either way a mail goes out, so that neither the reply nor its timing tells who has an account.
    app.post('/password/forgot', taking(addressInput, noContent), async ({ body: { email } }, reply) => {
        const isKnown = (await app.db.$count(users, eq(users.email, email))) > 0;
        await (isKnown ? mailCode(app, email, 'reset') : sendLetter(app, email, noAccountLetter()));
        return reply.code(204).send();
    });

    app.post('/password/reset', taking(passwordResetInput), async ({ body }) => {
        await spendCode(app, body, 'reset');
        return resetPassword(app, body);
    });
};

export default passwordRoutes;
