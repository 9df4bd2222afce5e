import argon2 from 'argon2';

import { limitGuesses } from './attempts.js';

// OWASP's recommended cost for Argon2id.
const COST = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

export const hashPassword = password => argon2.hash(password, COST);

/** Takes as long without a `passwordHash`, so that the wait does not tell who has one. */
export const isHerPassword = (app, { email, passwordHash }, password) =>
    limitGuesses(app, 'secret', email, () =>
        passwordHash ? argon2.verify(passwordHash, password) : hashPassword(password).then(() => false),
    );
