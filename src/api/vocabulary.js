/** @typedef {import('./schema').components['schemas']} Schemas */
/** @typedef {import('./createHttp').Http} Http */

/** @type {(http: Http, params: object) => Promise<Schemas['Page_VocabularyTermResponse_']>} */
export const listVocabularyTerms = (http, params) => http.get('vocabulary', params);

/** @type {(http: Http, body: Schemas['VocabularyTermCreate']) => Promise<Schemas['VocabularyTermResponse']>} */
export const createVocabularyTerm = (http, body) => http.post('vocabulary', body);

/** @type {(http: Http, update: { id: string } & Schemas['VocabularyTermUpdate']) => Promise<Schemas['VocabularyTermResponse']>} */
export const updateVocabularyTerm = (http, { id, ...body }) => http.patch(`vocabulary/${id}`, body);

/** @type {(http: Http, termId: string) => Promise<void>} */
export const deleteVocabularyTerm = (http, termId) => http.delete(`vocabulary/${termId}`);
