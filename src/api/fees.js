/** @typedef {import('./schema').components['schemas']} Schemas */
/** @typedef {import('./createHttp').Http} Http */

/** @type {(http: Http, params: { isOutstanding?: boolean, payerName?: string }) => Promise<Schemas['Page_FeeResponse_']>} */
export const listFees = (http, params) => http.get('fees', params);

/** @type {(http: Http) => Promise<Schemas['Page_CurrencyTotal_']>} */
export const listFeeTotals = http => http.get('fee-totals');

/** @type {(http: Http, feeNoteId: string) => Promise<Schemas['FeeResponse']>} */
export const getFee = (http, feeNoteId) => http.get(`fees/${feeNoteId}`);

/** @type {(http: Http, request: { feeNoteId: string } & Schemas['PaymentCreate']) => Promise<Schemas['PaymentResponse']>} */
export const recordPayment = (http, { feeNoteId, ...body }) =>
  http.post(`fees/${feeNoteId}/payments`, body);

/** @type {(http: Http, request: { feeNoteId: string } & Schemas['WriteOffCreate']) => Promise<Schemas['PaymentResponse']>} */
export const writeOffFee = (http, { feeNoteId, ...body }) =>
  http.post(`fees/${feeNoteId}/write-offs`, body);

/** @type {(http: Http, paymentId: string) => Promise<Schemas['PaymentResponse']>} */
export const reversePayment = (http, paymentId) => http.post(`payments/${paymentId}/reverse`);

/** @type {(http: Http, feeNoteId: string) => Promise<Schemas['CreatedDraft']>} */
export const draftReminder = (http, feeNoteId) => http.post(`fees/${feeNoteId}/reminders`);

/** @type {(http: Http, paymentId: string) => Promise<Schemas['CreatedDraft']>} */
export const draftReceipt = (http, paymentId) => http.post(`payments/${paymentId}/receipts`);

export const buildFeeReportPath = report => `fee-reports/${report}`;
