import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ROUTE_NAMES } from '../../constants/routeNames';
import { Button } from '../common/Button';
import { ErrorBanner } from '../common/ErrorBanner';
import { ModalCard } from '../common/ModalCard';
import { DateField } from '../forms/DateField';
import { FormTextField } from '../forms/FormTextField';
import { MatterField } from '../matters/MatterField';
import { DeleteActionButton } from './DeleteActionButton';
import { InlineConfirmation } from './InlineConfirmation';
import { useActionForm } from './useActionForm';

/** Edits `action`, or adds one to `matter` if there is none. It is open while it is rendered. */
export function ActionFormDialog({ action, matter, onClose }) {
  const { t } = useTranslation('actions');
  const navigation = useNavigation();
  const form = useActionForm({ action, matter, onSaved: onClose });
  const dueDate = useController({ control: form.control, name: 'dueDate' }).field;
  const matterId = useController({ control: form.control, name: 'matterId' }).field;
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function openDraft() {
    onClose();
    navigation.navigate(ROUTE_NAMES.draftReview, { draftId: action.draftId });
  }

  return (
    <ModalCard
      title={t(action ? 'editAction' : 'addAction')}
      onClose={form.isDirty ? () => setIsConfirmingDiscard(true) : onClose}
    >
      {isConfirmingDiscard && (
        <InlineConfirmation
          title={t('discard.title')}
          confirmLabel={t('discard.confirm')}
          onConfirm={onClose}
          onCancel={() => setIsConfirmingDiscard(false)}
        />
      )}
      <FormTextField form={form} name="text" label={t('form.text')} multiline />
      <DateField
        label={t('form.dueDate')}
        value={dueDate.value}
        onChange={dueDate.onChange}
        isOptional
      />
      {!action?.draftId && (
        <MatterField value={matterId.value} onChange={matterId.onChange} isOptional />
      )}
      <ErrorBanner error={form.submitError} />
      <Button label={t('save')} isLoading={form.isSubmitting} onPress={form.submitForm} />
      {action?.draftId && !form.isDirty && (
        <Button label={t('form.openDraft')} variant="link" isCompact onPress={openDraft} />
      )}
      {action && !action.draftId && <DeleteActionButton actionId={action.id} onDeleted={onClose} />}
    </ModalCard>
  );
}
