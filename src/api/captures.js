/** @typedef {import('./schema').components['schemas']} Schemas */
/** @typedef {import('./createHttp').Http} Http */

/** @type {(http: Http, body: Schemas['CaptureCreate']) => Promise<Schemas['CaptureResponse']>} */
export const createCapture = (http, body) => http.post('captures', body);

/** @type {(http: Http, captureId: string, upload: object) => Promise<Schemas['MediaUploadResponse']>} */
export const uploadCaptureMedia = (http, captureId, upload) =>
  http.uploadFile(`/captures/${captureId}/media`, upload);

/** @type {(http: Http, captureId: string, body: Schemas['CaptureSubmission']) => Promise<Schemas['CaptureResponse']>} */
export const submitCapture = (http, captureId, body) =>
  http.post(`/captures/${captureId}/submit`, body);
