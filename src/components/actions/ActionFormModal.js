import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ROUTE_NAMES } from '../../constants/routeNames';
import { Button } from '../common/Button';
import { DateField } from '../forms/DateField';
import { FormField } from '../forms/FormField';
import { FormModal } from '../forms/FormModal';
import { FormTextField } from '../forms/FormTextField';
import { SubmitControls } from '../forms/SubmitControls';
import { MatterField } from '../matters/MatterField';
import { DeleteActionButton } from './DeleteActionButton';
import { useActionForm } from './useActionForm';

/** Edits `action`, or adds one to `matter` if there is none. It is open while it is rendered. */
export function ActionFormModal({ action, matter, onClose }) {
  const { t } = useTranslation('actions');
  const navigation = useNavigation();
  const form = useActionForm({ action, matter, onSaved: onClose });

  function openDraft() {
    onClose();
    navigation.navigate(ROUTE_NAMES.draftReview, { draftId: action.draftId });
  }

  return (
    <FormModal form={form} title={t(action ? 'editAction' : 'addAction')} onClose={onClose}>
      <FormTextField form={form} name="text" label={t('form.text')} multiline />
      <FormField
        component={DateField}
        form={form}
        name="dueDate"
        label={t('form.dueDate')}
        isOptional
      />
      {!action?.draftId && (
        <FormField component={MatterField} form={form} name="matterId" isOptional />
      )}
      <SubmitControls form={form} label={t('save')} />
      {action?.draftId && !form.isDirty && (
        <Button label={t('form.openDraft')} variant="link" isCompact onPress={openDraft} />
      )}
      {action && !action.blockId && <DeleteActionButton actionId={action.id} onDeleted={onClose} />}
    </FormModal>
  );
}
