/** @typedef {import('./schema').components['schemas']} Schemas */
/** @typedef {import('./createHttp').Http} Http */

/** @type {(http: Http) => Promise<Schemas['Page_ExportResponse_']>} */
export const listExports = http => http.get('exports');

/** @type {(http: Http) => Promise<Schemas['ExportResponse']>} */
export const requestExport = http => http.post('exports');

/** @type {(http: Http, exportId: string) => Promise<Schemas['ExportDownload']>} */
export const createExportDownload = (http, exportId) => http.post(`exports/${exportId}/downloads`);

/** @type {(http: Http, confirmation: string) => Promise<void>} */
export const deleteAccount = (http, confirmation) => http.delete('/users/me', { confirmation });
