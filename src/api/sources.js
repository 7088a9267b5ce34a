/** @typedef {import('./schema').components['schemas']} Schemas */
/** @typedef {import('./createHttp').Http} Http */

/** @type {(http: Http, draftId: string) => Promise<Schemas['Page_DraftSourceResponse_']>} */
export const listDraftSources = (http, draftId) => http.get(`drafts/${draftId}/sources`);
