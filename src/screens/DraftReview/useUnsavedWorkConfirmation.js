import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../../context/DialogContext';
import { useDiscardDialog } from '../../hooks/useDiscardConfirmation';
import { useObservableValue } from '../../hooks/useObservableValue';
import { hasUnsavedCorrection } from './source/useCorrection';

/**
 * Before the user leaves, ask about a typed correction and then about unsaved edits. One listener
 * asks both questions, because an action that is dispatched again skips all of a screen's listeners.
 */
export function useUnsavedWorkConfirmation({
  isEnabled,
  isEditable,
  editor,
  corrections,
  commands,
}) {
  const { t } = useTranslation('review');
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const confirmDiscard = useDiscardDialog();
  const hasCorrection = useObservableValue(corrections, hasUnsavedCorrection);
  const hasEdits = useObservableValue(editor, state => isEditable && state.isDirty);

  const confirmSave = () =>
    requestConfirmation({
      title: t('leaving.title'),
      message: t('leaving.message'),
      confirmLabel: t('leaving.save'),
      cancelLabel: t(editor.getValue().hasStorageFailed ? 'menu.discard' : 'leaving.keep'),
    });

  usePreventRemove(isEnabled && (hasCorrection || hasEdits), async ({ data: { action } }) => {
    if (hasCorrection && !(await confirmDiscard())) {
      return;
    }
    const shouldSave = hasEdits && (await confirmSave());
    if (shouldSave) {
      commands.saveAndLeave(action);
    } else if (shouldSave !== null) {
      navigation.dispatch(action);
    }
  });
}
