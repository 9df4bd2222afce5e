import { addressInput, email, mailedCode, signInRecord } from '@damson/domain/schemas/accounts';
import { z } from 'zod';

import { noContent } from '../../http/shapes.js';
import { openAppPage } from '../../mail/letters.js';
import { signInAsOwnerOf } from '../../services/accounts.js';
import { mailCode, spendCode, spendLink } from '../../services/mailedCodes.js';

const config = { public: true };

const link = z.object({ token: z.string().max(200) });

const proof = link
    .extend({ email, code: mailedCode })
    .partial()
    .refine(
        body => body.token || (body.email && body.code),
        'Give the link’s token, or the email and its code.',
    );

const magicRoutes = async app => {
    const provenAddress = async body => {
        if (body.token) {
            return spendLink(app, body.token);
        }
        await spendCode(app, body, 'signIn');
        return body.email;
    };

    app.post(
        '/magic',
        { config, schema: { body: addressInput, response: noContent } },
        async ({ body }, reply) => {
            await mailCode(app, body.email, 'signIn');
            return reply.code(204).send();
        },
    );

    // Mail scanners fetch links, so this page only hands the token on.
    app.get(
        '/magic/open',
        { config, schema: { querystring: link, produces: ['text/html'], response: { 200: z.string() } } },
        ({ query }, reply) => {
            const appLink = new URL(app.settings.APP_LINK);
            appLink.searchParams.set('token', query.token);
            return reply.type('text/html; charset=utf-8').send(openAppPage(appLink.href));
        },
    );

    app.post(
        '/magic/verify',
        { config, schema: { body: proof, response: { 200: signInRecord } } },
        async ({ body }) => signInAsOwnerOf(app, await provenAddress(body)),
    );
};

export default magicRoutes;
