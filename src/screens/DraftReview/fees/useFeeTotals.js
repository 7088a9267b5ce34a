import { useWorkspace } from '../../../context/WorkspaceContext';
import { useBodyValue, useDocument, useEditorState } from '../document/DocumentContext';
import { computeFeeTotals } from '../editor/feeArithmetic';

/** An issued fee note keeps its rate. Otherwise the rate follows the settings and the unsaved edits. */
export function useVatRatePct() {
  const { workspace } = useWorkspace();
  const { draft } = useDocument();
  const isDomestic = useBodyValue('vatTreatment') === 'domestic';
  if (draft.issuedFeeNote) {
    return Number(draft.vatRatePct);
  }
  return workspace.isVatRegistered && isDomestic ? Number(workspace.vatRatePct) : 0;
}

export function useFeeTotals() {
  const feeLines = useEditorState(state => state.content.feeLines);
  return computeFeeTotals(feeLines, useVatRatePct());
}
