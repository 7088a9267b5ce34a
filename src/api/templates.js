/** @typedef {import('./schema').components['schemas']} Schemas */
/** @typedef {import('./createHttp').Http} Http */

/** @type {(http: Http) => Promise<Schemas['Page_TemplateResponse_']>} */
export const listTemplates = http => http.get('templates');

/** @type {(http: Http, update: { id: string } & Schemas['TemplateUpdate']) => Promise<Schemas['TemplateResponse']>} */
export const updateTemplate = (http, { id, ...body }) => http.patch(`templates/${id}`, body);

/** @type {(http: Http, upload: { id: string, uri: string }) => Promise<Schemas['TemplateResponse']>} */
export const uploadLetterhead = (http, { id, uri }) =>
  http.uploadFile(`templates/${id}/letterhead`, {
    uri,
    fileName: 'letterhead.jpg',
    contentType: 'image/jpeg',
  });

/** @type {(http: Http, templateId: string) => Promise<Schemas['TemplateResponse']>} */
export const removeLetterhead = (http, templateId) =>
  http.delete(`templates/${templateId}/letterhead`);

export const buildTemplatePreviewPath = templateId => `templates/${templateId}/preview`;
