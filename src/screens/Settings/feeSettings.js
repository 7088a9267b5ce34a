// Converts between a workspace's fee settings and the text of their form fields.
import Big from 'big.js';
import { parseDecimalInput } from '../../utils/money';

export const selectFeeValues = workspace => ({
  defaultHourlyRate: workspace.defaultHourlyRate ?? '',
  isVatRegistered: workspace.isVatRegistered,
  vatNumber: workspace.vatNumber ?? '',
  vatRatePct: new Big(workspace.vatRatePct).toString(),
  feeNotePrefix: workspace.feeNotePrefix,
  nextFeeNoteNumber: String(workspace.nextFeeNoteNumber),
  bankDetails: workspace.bankDetails,
  feeNoteLegend: workspace.feeNoteLegend,
});

// Text that is not a figure is sent as typed, so that the server's message appears beside the field.
const normalizeFigure = text => parseDecimalInput(text) ?? text;

export function buildFeeUpdate(changes) {
  const update = { ...changes };
  if ('defaultHourlyRate' in changes) {
    update.defaultHourlyRate = normalizeFigure(changes.defaultHourlyRate.trim()) || null;
  }
  if ('vatRatePct' in changes) {
    update.vatRatePct = normalizeFigure(changes.vatRatePct.replace('%', ''));
  }
  return update;
}
