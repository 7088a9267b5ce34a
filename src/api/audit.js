/** @typedef {import('./schema').components['schemas']} Schemas */
/** @typedef {import('./createHttp').Http} Http */

/** @type {(http: Http, params: object) => Promise<Schemas['Page_AuditEventResponse_']>} */
export const listAuditEvents = (http, params) => http.get('audit-events', params);

/** @type {(http: Http) => Promise<Schemas['Page_AuditActor_']>} */
export const listAuditActors = http => http.get('audit-actors', { limit: 200 });
