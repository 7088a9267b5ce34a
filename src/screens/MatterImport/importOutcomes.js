// In the order of the preview: the rows that need attention come first.
export const OUTCOME_TONES = { invalid: 'danger', new: 'success', duplicate: 'muted' };

export const OUTCOMES = Object.keys(OUTCOME_TONES);

export const selectRows = (report, outcome) => report.rows.filter(row => row.outcome === outcome);
