import { useTranslation } from 'react-i18next';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { BannerButton } from './Banner';

/** Asks inside an open ModalCard, over which iOS cannot show the confirmation dialog. */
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
