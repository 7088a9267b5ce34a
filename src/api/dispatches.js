/** @typedef {import('./schema').components['schemas']} Schemas */
/** @typedef {import('./createHttp').Http} Http */
/** @typedef {{ id: string, draftId: string }} DispatchKey */

const buildDispatchPath = ({ id, draftId }) => `drafts/${draftId}/dispatches/${id}`;

/** @type {(http: Http, draftId: string) => Promise<Schemas['DispatchDefaults']>} */
export const getDispatchDefaults = (http, draftId) =>
  http.get(`drafts/${draftId}/dispatch-defaults`);

/** @type {(http: Http, request: { draftId: string } & Schemas['DispatchTarget']) => Promise<Schemas['DispatchWarnings']>} */
export const previewDispatchWarnings = (http, { draftId, ...body }) =>
  http.post(`drafts/${draftId}/dispatch-warnings`, body);

/** @type {(http: Http, params: { draftId: string, cursor?: string }) => Promise<Schemas['Page_DispatchResponse_']>} */
export const listDispatches = (http, { draftId, ...params }) =>
  http.get(`drafts/${draftId}/dispatches`, params);

/** @type {(http: Http, request: { draftId: string } & Schemas['DispatchCreate']) => Promise<Schemas['DispatchResponse'] | null>} */
export const createDispatch = (http, { draftId, ...body }) =>
  http.post(`drafts/${draftId}/dispatches`, body);

/** @type {(http: Http, dispatch: DispatchKey) => Promise<Schemas['DispatchResponse']>} */
export const retryDispatch = (http, dispatch) => http.post(`${buildDispatchPath(dispatch)}/retry`);

/** @type {(http: Http, request: DispatchKey & Schemas['DispatchResolution']) => Promise<Schemas['DispatchResponse']>} */
export const resolveDispatch = (http, { wasSent, ...dispatch }) =>
  http.post(`${buildDispatchPath(dispatch)}/resolve`, { wasSent });

/** @type {(http: Http, dispatch: DispatchKey) => Promise<Schemas['SentMessage']>} */
export const getSentMessage = (http, dispatch) =>
  http.get(`${buildDispatchPath(dispatch)}/message`);

/** @type {(http: Http, draft: { id: string, version: number }) => Promise<Schemas['DraftResponse']>} */
export const reissueFeeNote = (http, { id, version }) =>
  http.post(`drafts/${id}/reissue`, { version });

export const buildDraftFilePath = (draftId, format) => `drafts/${draftId}/file?format=${format}`;

export const buildSentCopyPath = dispatch => `${buildDispatchPath(dispatch)}/file`;
