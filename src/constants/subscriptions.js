export const BILLED_STATUSES = ['active', 'past_due'];
