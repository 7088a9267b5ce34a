import { useTranslation } from 'react-i18next';
import { inviteMember } from '../../api/members';
import { EmailField } from '../../components/account/credentialFields';
import { FormModal } from '../../components/forms/FormModal';
import { SubmitControls } from '../../components/forms/SubmitControls';
import { useToast } from '../../context/ToastContext';
import { useServerForm } from '../../hooks/useServerForm';
import { useWorkspaceMutation } from '../../hooks/workspaceQueries';
import { RoleSelector } from './RoleSelector';

export function InviteMemberModal({ onClose }) {
  const { t } = useTranslation('members');
  const showToast = useToast();
  const invitation = useWorkspaceMutation(inviteMember);
  const form = useServerForm({
    defaultValues: { email: '', role: 'clerk' },
    onSubmit: async values => {
      await invitation.mutateAsync(values);
      showToast(t('invitationSent'));
      onClose();
    },
  });

  return (
    <FormModal form={form} title={t('invite')} onClose={onClose}>
      <EmailField form={form} autoComplete="off" />
      <RoleSelector form={form} />
      <SubmitControls form={form} label={t('sendInvitation')} />
    </FormModal>
  );
}
