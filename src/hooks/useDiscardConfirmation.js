import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../context/DialogContext';
import { useLeaveConfirmation } from './useLeaveConfirmation';

/** Return `confirmDiscard()`, which resolves with true if the user gives up their changes. */
export function useDiscardDialog() {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  return () =>
    requestConfirmation({
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.cancel'),
      isDestructive: true,
    });
}

/** Ask before the back button or gesture leaves a screen while `hasUnsavedChanges` is true. */
export function useDiscardConfirmation(hasUnsavedChanges) {
  useLeaveConfirmation(hasUnsavedChanges, useDiscardDialog());
}
