import { useTranslation } from 'react-i18next';
import { acceptInvitation } from '../../api/members';
import { useServices } from '../../context/ServicesContext';
import { useSession } from '../../context/SessionContext';
import { useToast } from '../../context/ToastContext';
import { useServerForm } from '../../hooks/useServerForm';
import { ModalCard } from '../common/ModalCard';
import { ThemedText } from '../common/ThemedText';
import { SubmitControls } from '../forms/SubmitControls';
import { CodeField } from './credentialFields';

/** Accepts an invitation by the `token` of its link or, without one, by its typed code. */
export function JoinPracticeModal({ token, onAccepted, onClose }) {
  const { t } = useTranslation('auth');
  const { http } = useServices();
  const { user, reloadAccount, selectWorkspace } = useSession();
  const showToast = useToast();
  const { email } = user;

  const form = useServerForm({
    defaultValues: { code: '' },
    onSubmit: async ({ code }) => {
      const member = await acceptInvitation(http, token ? { token } : { email, code });
      onAccepted?.();
      await reloadAccount();
      onClose();
      await selectWorkspace(member.workspaceId);
      showToast(t('invitation.accepted'));
    },
  });

  return (
    <ModalCard title={t('invitation.title')} onClose={onClose}>
      <ThemedText color="muted">
        {t(token ? 'invitation.confirm' : 'invitation.message', { email })}
      </ThemedText>
      {!token && <CodeField form={form} onSubmitEditing={form.submitForm} />}
      <SubmitControls form={form} label={t('invitation.submit')} />
    </ModalCard>
  );
}
