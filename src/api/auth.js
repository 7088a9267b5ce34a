/** @typedef {import('./schema').components['schemas']} Schemas */
/** @typedef {import('./createHttp').Http} Http */

/** @type {(http: Http, body: Schemas['SignUpRequest']) => Promise<Schemas['TokenPair']>} */
export const signUpUser = (http, body) => http.post('/auth/signup', body);

/** @type {(http: Http, body: Schemas['LoginRequest']) => Promise<Schemas['TokenPair']>} */
export const logInUser = (http, body) => http.post('/auth/login', body);

/** @type {(http: Http) => Promise<void>} */
export const logOutUser = http => http.post('/auth/logout');

/** @type {(http: Http) => Promise<Schemas['UserResponse']>} */
export const getCurrentUser = http => http.get('/users/me');

/** @type {(http: Http, body: Schemas['UserUpdate']) => Promise<Schemas['UserResponse']>} */
export const updateCurrentUser = (http, body) => http.patch('/users/me', body);

/** @type {(http: Http, body: Schemas['LinkRequest']) => Promise<void>} */
export const requestLink = (http, body) => http.post('/auth/link/request', body);

/** @type {(http: Http, body: Schemas['LinkVerification']) => Promise<Schemas['TokenPair']>} */
export const verifyLink = (http, body) => http.post('/auth/link/verify', body);

/** @type {(http: Http, body: Schemas['PasswordReset']) => Promise<Schemas['TokenPair']>} */
export const resetPassword = (http, body) => http.post('/auth/password/reset', body);

/** @type {(http: Http, body: Schemas['PasswordChange']) => Promise<void>} */
export const changePassword = (http, body) => http.put('/users/me/password', body);

/** @type {(http: Http, body: Schemas['EmailChange']) => Promise<void>} */
export const changeUnverifiedEmail = (http, body) => http.put('/users/me/email', body);
