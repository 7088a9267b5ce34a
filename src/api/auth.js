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
