/** @typedef {import('./schema').components['schemas']} Schemas */
/** @typedef {import('./createHttp').Http} Http */

/** @type {(http: Http, params: object) => Promise<Schemas['Page_MatterResponse_']>} */
export const listMatters = (http, params) => http.get('matters', params);

/** @type {(http: Http, matterId: string) => Promise<Schemas['MatterResponse']>} */
export const getMatter = (http, matterId) => http.get(`matters/${matterId}`);

/** @type {(http: Http, body: Schemas['MatterCreate']) => Promise<Schemas['MatterResponse']>} */
export const createMatter = (http, body) => http.post('matters', body);

/** @type {(http: Http, update: { id: string } & Schemas['MatterUpdate']) => Promise<Schemas['MatterResponse']>} */
export const updateMatter = (http, { id, ...body }) => http.patch(`matters/${id}`, body);

/** @type {(http: Http, cursor: string | null) => Promise<Schemas['MatterChanges']>} */
export const listMatterChanges = (http, cursor) => http.get('matters/changes', { cursor });

/** @type {(http: Http, text: string) => Promise<Schemas['ImportReport']>} */
export const previewMatterImport = (http, text) => http.post('matters/import-previews', { text });

/** @type {(http: Http, text: string) => Promise<Schemas['ImportReport']>} */
export const importMatters = (http, text) => http.post('matters/imports', { text });
