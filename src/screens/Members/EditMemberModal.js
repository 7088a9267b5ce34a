import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { changeMemberRole, removeMember, resendInvitation } from '../../api/members';
import { Button } from '../../components/common/Button';
import { ErrorBanner } from '../../components/common/ErrorBanner';
import { ModalCard } from '../../components/common/ModalCard';
import { ThemedText } from '../../components/common/ThemedText';
import { SubmitControls } from '../../components/forms/SubmitControls';
import { useToast } from '../../context/ToastContext';
import { useServerForm } from '../../hooks/useServerForm';
import { useWorkspaceMutation } from '../../hooks/workspaceQueries';
import { RoleSelector } from './RoleSelector';

function MemberOptions({ member, onDone, onRemove }) {
  const { t } = useTranslation('members');
  const roleChange = useWorkspaceMutation(changeMemberRole, {
    onSuccess: () => onDone(t('roleChanged')),
  });
  const resending = useWorkspaceMutation(resendInvitation, {
    onSuccess: () => onDone(t('invitationSent')),
  });
  const form = useServerForm({
    defaultValues: { role: member.role },
    onSubmit: ({ role }) => roleChange.mutateAsync({ id: member.id, role }),
  });

  return (
    <>
      <RoleSelector form={form} />
      <SubmitControls form={form} label={t('changeRole')} disabled={!form.isDirty} />
      <ErrorBanner error={resending.error} />
      {member.status === 'invited' && (
        <Button
          label={t('resendInvitation')}
          variant="neutral"
          isLoading={resending.isPending}
          onPress={() => resending.mutate(member.id)}
        />
      )}
      <Button
        label={t(`removal.${member.status}.open`)}
        variant="dangerLink"
        isCompact
        onPress={onRemove}
      />
    </>
  );
}

function RemovalConfirmation({ member, onDone, onCancel }) {
  const { t } = useTranslation('members');
  const textKey = `removal.${member.status}`;
  const removal = useWorkspaceMutation(removeMember, {
    onSuccess: () => onDone(t(`${textKey}.done`)),
  });
  return (
    <>
      <ThemedText color="muted">{t(`${textKey}.message`)}</ThemedText>
      <ErrorBanner error={removal.error} />
      <Button
        label={t(`${textKey}.confirm`)}
        variant="danger"
        isLoading={removal.isPending}
        onPress={() => removal.mutate(member.id)}
      />
      <Button label={t('cancel')} variant="neutral" onPress={onCancel} />
    </>
  );
}

export function EditMemberModal({ member, onClose }) {
  const showToast = useToast();
  const [isRemoving, setIsRemoving] = useState(false);

  function closeWithToast(message) {
    showToast(message);
    onClose();
  }

  return (
    <ModalCard title={member.displayName} onClose={onClose}>
      {isRemoving ? (
        <RemovalConfirmation
          member={member}
          onDone={closeWithToast}
          onCancel={() => setIsRemoving(false)}
        />
      ) : (
        <MemberOptions
          member={member}
          onDone={closeWithToast}
          onRemove={() => setIsRemoving(true)}
        />
      )}
    </ModalCard>
  );
}
