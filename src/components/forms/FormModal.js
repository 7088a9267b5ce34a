import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { InlineConfirmation } from '../common/InlineConfirmation';
import { ModalCard } from '../common/ModalCard';

/** A ModalCard that asks before it closes while `form` has unsaved changes. */
export function FormModal({ form, title, onClose, children }) {
  const { t } = useTranslation();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const confirmation = isConfirmingDiscard && (
    <InlineConfirmation
      title={t('discard.title')}
      confirmLabel={t('discard.confirm')}
      onConfirm={onClose}
      onCancel={() => setIsConfirmingDiscard(false)}
    />
  );
  return (
    <ModalCard
      title={title}
      notice={confirmation}
      onClose={form.isDirty ? () => setIsConfirmingDiscard(true) : onClose}
    >
      {children}
    </ModalCard>
  );
}
