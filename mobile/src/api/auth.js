// Those that sign her in give `{ accessToken, refreshToken, user }`.

export const signUp = (http, input) => http.post('/auth/signup', input);

export const logIn = (http, input) => http.post('/auth/login', input);

export const mailSignInCode = (http, email) => http.post('/auth/magic', { email });

/** `proof` is `{ email, code }`, or a link's `{ token }`. */
export const proveAddress = (http, proof) => http.post('/auth/magic/verify', proof);

export const mailResetCode = (http, email) => http.post('/auth/password/forgot', { email });

export const resetPassword = (http, input) => http.post('/auth/password/reset', input);
