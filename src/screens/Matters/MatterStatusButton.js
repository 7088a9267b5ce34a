import { useTranslation } from 'react-i18next';
import { updateMatter } from '../../api/matters';
import { Button } from '../../components/common/Button';
import { ErrorBanner } from '../../components/common/ErrorBanner';
import { ThemedText } from '../../components/common/ThemedText';
import { Column } from '../../components/layout/Flex';
import { useToast } from '../../context/ToastContext';
import { useWorkspaceMutation } from '../../hooks/workspaceQueries';

export function MatterStatusButton({ matter }) {
  const { t } = useTranslation('matters');
  const showToast = useToast();
  const nextStatus = matter.status === 'open' ? 'closed' : 'open';
  const mutation = useWorkspaceMutation(updateMatter, {
    onSuccess: ({ status }) => showToast(t(`detail.statusChanges.${status}.done`)),
  });

  return (
    <Column gap="sm">
      <ErrorBanner error={mutation.error} />
      <Button
        label={t(`detail.statusChanges.${nextStatus}.label`)}
        variant="neutral"
        isLoading={mutation.isPending}
        onPress={() => mutation.mutate({ id: matter.id, status: nextStatus })}
      />
      <ThemedText variant="caption" color="muted" align="center">
        {t('list.empty.closed.hint')}
      </ThemedText>
    </Column>
  );
}
