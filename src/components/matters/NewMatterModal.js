import { useTranslation } from 'react-i18next';
import { createMatter } from '../../api/matters';
import { useServerForm } from '../../hooks/useServerForm';
import { useWorkspaceMutation } from '../../hooks/workspaceQueries';
import { FormModal } from '../forms/FormModal';
import { SubmitControls } from '../forms/SubmitControls';
import { MatterIdentityFields } from './MatterIdentityFields';

export function NewMatterModal({ initialTitle, onCreated, onClose }) {
  const { t } = useTranslation('matters');
  const { mutateAsync } = useWorkspaceMutation(createMatter);
  const form = useServerForm({
    defaultValues: { title: initialTitle, clientName: '', reference: '' },
    onSubmit: async values => onCreated(await mutateAsync(values)),
  });

  return (
    <FormModal form={form} title={t('newMatter')} onClose={onClose}>
      <MatterIdentityFields form={form} />
      <SubmitControls form={form} label={t('form.create')} />
    </FormModal>
  );
}
