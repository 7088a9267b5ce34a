/** @typedef {import('./schema').components['schemas']} Schemas */
/** @typedef {import('./createHttp').Http} Http */

/** @type {(http: Http) => Promise<Schemas['Page_WorkspaceResponse_']>} */
export const listWorkspaces = http => http.get('/workspaces');
