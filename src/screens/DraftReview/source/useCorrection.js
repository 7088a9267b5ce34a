// `corrections` is an ObservableValue that maps a source's index to `{ text, isChanged }` while its
// form is open. It outlives the Source panel, and typing re-renders only the source's own section.
import { useObservableValue } from '../../../hooks/useObservableValue';
import { getDraftedText } from './sourceSpans';

export const hasUnsavedCorrection = correctionsByIndex =>
  Object.values(correctionsByIndex).some(correction => correction?.isChanged);

export function useCorrection(corrections, source) {
  const correction = useObservableValue(corrections, byIndex => byIndex[source.index]);
  const setCorrection = value =>
    corrections.setValue({ ...corrections.getValue(), [source.index]: value });
  const setText = text => setCorrection({ text, isChanged: text !== getDraftedText(source) });

  return {
    ...correction,
    isOpen: Boolean(correction),
    setText,
    openForm: () => setText(getDraftedText(source)),
    closeForm: () => setCorrection(null),
  };
}
