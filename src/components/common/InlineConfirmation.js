import { useTranslation } from 'react-i18next';
import { Banner, BannerButton } from './Banner';
import { Button } from './Button';

/** Asks inside an open ModalCard, which the confirmation dialog would close. */
export function InlineConfirmation({ title, confirmLabel, isLoading, onConfirm, onCancel }) {
  const { t } = useTranslation();
  return (
    <Banner tone="warning" title={title}>
      <BannerButton label={t('discard.cancel')} onPress={onCancel} />
      <Button
        label={confirmLabel}
        variant="danger"
        isCompact
        isLoading={isLoading}
        onPress={onConfirm}
      />
    </Banner>
  );
}
