/** @typedef {import('./schema').components['schemas']} Schemas */
/** @typedef {import('./createHttp').Http} Http */

/** @type {(http: Http, name: Schemas['UsageEventName']) => Promise<void>} */
export const reportUsageEvent = (http, name) => http.post('/analytics/events', { name });
