import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../../context/DialogContext';
import { useLeaveConfirmation } from '../../hooks/useLeaveConfirmation';
import { useObservableValue } from '../../hooks/useObservableValue';

const isRecording = state => state.status === 'recording';

/** Ask before the back button or gesture ends a live recording. */
export function useStopConfirmation(recorder) {
  const { t } = useTranslation('capture');
  const requestConfirmation = useConfirmation();

  function confirmLeaving() {
    // Submit stops the recording, and may leave before the next render.
    if (!isRecording(recorder.state.getValue())) {
      return true;
    }
    return requestConfirmation({
      title: t('recorder.leaving.title'),
      message: t('recorder.leaving.message'),
      confirmLabel: t('recorder.leaving.confirm'),
      cancelLabel: t('recorder.leaving.cancel'),
    });
  }

  useLeaveConfirmation(useObservableValue(recorder.state, isRecording), confirmLeaving);
}
