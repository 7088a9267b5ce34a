import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { deleteAction } from '../../api/actions';
import { useWorkspaceMutation } from '../../hooks/workspaceQueries';
import { Button } from '../common/Button';
import { ErrorBanner } from '../common/ErrorBanner';
import { InlineConfirmation } from '../common/InlineConfirmation';

export function DeleteActionButton({ actionId, onDeleted }) {
  const { t } = useTranslation('actions');
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useWorkspaceMutation(deleteAction, { onSuccess: onDeleted });

  if (!isConfirming) {
    return (
      <Button
        label={t('form.delete')}
        variant="dangerLink"
        isCompact
        onPress={() => setIsConfirming(true)}
      />
    );
  }
  return (
    <>
      <InlineConfirmation
        title={t('form.deleteQuestion')}
        confirmLabel={t('form.deleteConfirm')}
        isLoading={deletion.isPending}
        onConfirm={() => deletion.mutate(actionId)}
        onCancel={() => setIsConfirming(false)}
      />
      <ErrorBanner error={deletion.error} />
    </>
  );
}
