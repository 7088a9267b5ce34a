/** @typedef {import('./schema').components['schemas']} Schemas */
/** @typedef {import('./createHttp').Http} Http */
/** @typedef {Promise<Schemas['DraftResponse']>} DraftPromise */

/** @type {(http: Http, params: object) => Promise<Schemas['Page_DraftSummary_']>} */
export const listDrafts = (http, params) => http.get('drafts', params);

/** @type {(http: Http, params: { query: string }) => Promise<Schemas['Page_DraftSearchResult_']>} */
export const searchDrafts = (http, params) => http.get('search', params);

/** @type {(http: Http, draftId: string) => DraftPromise} */
export const getDraft = (http, draftId) => http.get(`drafts/${draftId}`);

/** @type {(http: Http, update: { id: string } & Schemas['DraftUpdate']) => DraftPromise} */
export const updateDraft = (http, { id, ...body }) => http.patch(`drafts/${id}`, body);

/** @type {(http: Http, request: { id: string } & Schemas['RegenerateRequest']) => DraftPromise} */
export const regenerateDraft = (http, { id, ...body }) =>
  http.post(`drafts/${id}/regenerate`, body);

/** @type {(http: Http, draft: { id: string, version: number }) => DraftPromise} */
export const archiveDraft = (http, { id, version }) =>
  http.post(`drafts/${id}/archive`, { version });

/** @type {(http: Http, draft: { id: string, version: number }) => DraftPromise} */
export const restoreDraft = (http, { id, version }) =>
  http.post(`drafts/${id}/restore`, { version });

/** @type {(http: Http, draftId: string) => Promise<Schemas['DeletionPreview']>} */
export const previewDraftDeletion = (http, draftId) =>
  http.get(`drafts/${draftId}/deletion-preview`);

/** @type {(http: Http, request: { id: string, confirmation: string, includeSiblings?: boolean }) => Promise<void>} */
export const deleteDraft = (http, { id, ...params }) => http.delete(`drafts/${id}`, params);

/** @type {(http: Http, params: { draftId: string }) => Promise<Schemas['Page_DraftVersionSummary_']>} */
export const listDraftVersions = (http, { draftId, ...params }) =>
  http.get(`drafts/${draftId}/versions`, params);

/** @type {(http: Http, ids: { draftId: string, versionId: string }) => Promise<Schemas['DraftVersionResponse']>} */
export const getDraftVersion = (http, { draftId, versionId }) =>
  http.get(`drafts/${draftId}/versions/${versionId}`);

/** @type {(http: Http, request: { draftId: string, versionId: string, version: number }) => DraftPromise} */
export const restoreDraftVersion = (http, { draftId, versionId, version }) =>
  http.post(`drafts/${draftId}/versions/${versionId}/restore`, { version });
