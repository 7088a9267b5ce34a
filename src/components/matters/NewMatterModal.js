import { useTranslation } from 'react-i18next';
import { createMatter } from '../../api/matters';
import { useIdempotencyId } from '../../hooks/useIdempotencyId';
import { useServerForm } from '../../hooks/useServerForm';
import { useWorkspaceMutation } from '../../hooks/workspaceQueries';
import { FormModal } from '../forms/FormModal';
import { SubmitControls } from '../forms/SubmitControls';
import { MatterIdentityFields } from './MatterIdentityFields';

export function NewMatterModal({ initialTitle, onCreated, onClose }) {
  const { t } = useTranslation('matters');
  const id = useIdempotencyId();
  const { mutateAsync } = useWorkspaceMutation(createMatter);
  const form = useServerForm({
    defaultValues: { title: initialTitle, clientName: '', reference: '' },
    onSubmit: async values => onCreated(await mutateAsync({ id, ...values })),
  });

  return (
    <FormModal form={form} title={t('newMatter')} onClose={onClose}>
      <MatterIdentityFields form={form} />
      <SubmitControls form={form} label={t('form.create')} />
    </FormModal>
  );
}
