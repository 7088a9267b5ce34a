/** @typedef {import('./schema').components['schemas']} Schemas */
/** @typedef {import('./createHttp').Http} Http */

/** @type {(http: Http, params: object) => Promise<Schemas['Page_ActionResponse_']>} */
export const listActions = (http, params) => http.get('actions', params);

/** @type {(http: Http, body: Schemas['ActionCreate']) => Promise<Schemas['ActionResponse']>} */
export const createAction = (http, body) => http.post('actions', body);

/** @type {(http: Http, update: { id: string } & Schemas['ActionUpdate']) => Promise<Schemas['ActionResponse']>} */
export const updateAction = (http, { id, ...body }) => http.patch(`actions/${id}`, body);

/** @type {(http: Http, actionId: string) => Promise<void>} */
export const deleteAction = (http, actionId) => http.delete(`actions/${actionId}`);
