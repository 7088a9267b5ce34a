/** @typedef {import('./schema').components['schemas']} Schemas */
/** @typedef {import('./createHttp').Http} Http */

/** @type {(http: Http) => Promise<Schemas['Page_WorkspaceResponse_']>} */
export const listWorkspaces = http => http.get('/workspaces');

/** @type {(http: Http, body: Schemas['WorkspaceCreate']) => Promise<Schemas['WorkspaceResponse']>} */
export const createWorkspace = (http, body) => http.post('/workspaces', body);

/** @type {(http: Http, body: Schemas['WorkspaceUpdate']) => Promise<Schemas['WorkspaceResponse']>} */
export const updateWorkspace = (http, body) => http.patch('', body);

/** @type {(http: Http, workspaceId: string) => Promise<Schemas['SubscriptionResponse']>} */
export const getSubscription = (http, workspaceId) =>
  http.get(`/workspaces/${workspaceId}/subscription`);
