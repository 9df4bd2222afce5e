import { ownProfile, signInInput, signUpInput } from '@damson/domain/schemas/accounts';
import argon2 from 'argon2';
import { eq } from 'drizzle-orm';
import { z } from 'zod';

import { users } from '../../db/schema/accounts.js';
import { Refusal } from '../../refusals.js';
import { withCoachName } from '../../services/profiles.js';
import { startSignIn } from '../../services/signIns.js';
import { addStarterLibrary } from '../../starters/addStarterLibrary.js';

// OWASP's recommended cost for Argon2id.
const COST = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

const response = { 200: z.object({ accessToken: z.string(), refreshToken: z.string(), user: ownProfile }) };

const passwordRoutes = async app => {
    const signIn = async user => ({
        ...(await startSignIn(app, user.id)),
        user: await withCoachName(app, user),
    });

    app.post(
        '/signup',
        { config: { public: true }, schema: { body: signUpInput, response } },
        async ({ body }) => {
            const [user] = await app.db
                .insert(users)
                .values({
                    email: body.email,
                    role: body.role,
                    passwordHash: await argon2.hash(body.password, COST),
                    createdAt: app.now().toISOString(),
                })
                .onConflictDoNothing()
                .returning();
            if (!user) {
                const message = 'This address already has an account. Sign in instead.';
                throw new Refusal(409, 'email_taken', message, { email: message });
            }
            if (user.role === 'coach') {
                await addStarterLibrary(app, user.id);
            }
            return signIn(user);
        },
    );

    app.post(
        '/login',
        { config: { public: true }, schema: { body: signInInput, response } },
        async ({ body }) => {
            const [user] = await app.db.select().from(users).where(eq(users.email, body.email));
            if (!user?.passwordHash || !(await argon2.verify(user.passwordHash, body.password))) {
                throw new Refusal(401, 'wrong_password', 'That email and password do not match.');
            }
            return signIn(user);
        },
    );
};

export default passwordRoutes;
