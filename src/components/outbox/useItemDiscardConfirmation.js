import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../../context/DialogContext';

/** Return `confirmDiscard(item)`, which resolves with the user's answer. */
export function useItemDiscardConfirmation() {
  const { t } = useTranslation('capture');
  const requestConfirmation = useConfirmation();
  return item =>
    requestConfirmation({
      title: t(`discardItem.titles.${item.kind}`),
      message: t('discardItem.message'),
      confirmLabel: t('discard.confirm'),
      isDestructive: true,
    });
}
