import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { deleteDraft, previewDraftDeletion } from '../../api/drafts';
import { Button } from '../../components/common/Button';
import { ErrorBanner } from '../../components/common/ErrorBanner';
import { ModalCard } from '../../components/common/ModalCard';
import { QueryFallback } from '../../components/common/QueryFallback';
import { ThemedText } from '../../components/common/ThemedText';
import { DraftHeading } from '../../components/drafts/DraftHeading';
import {
  DELETION_CONFIRMATION,
  DeletionConfirmationField,
} from '../../components/forms/DeletionConfirmationField';
import { useToast } from '../../context/ToastContext';
import { useWorkspaceMutation, useWorkspaceQuery } from '../../hooks/workspaceQueries';
import { DeletionWarnings } from './DeletionWarnings';
import { SiblingDeletionOption } from './SiblingDeletionOption';

function DeletionForm({ preview: { draft, siblings }, onDeleted }) {
  const { t } = useTranslation('archive');
  const [isConfirmed, setIsConfirmed] = useState(false);
  const [includeSiblings, setIncludeSiblings] = useState(false);
  const deletion = useWorkspaceMutation(deleteDraft, { onSuccess: onDeleted });
  const drafts = includeSiblings ? [draft, ...siblings] : [draft];
  const deletesSource = includeSiblings || siblings.length === 0;

  return (
    <>
      <DraftHeading draft={draft} />
      <ThemedText variant="small" color="muted">
        {t('dialog.message')} {deletesSource && t('dialog.sourceDeleted')}
      </ThemedText>
      {siblings.length > 0 && (
        <SiblingDeletionOption
          siblings={siblings}
          value={includeSiblings}
          onChange={setIncludeSiblings}
        />
      )}
      <DeletionWarnings drafts={drafts} />
      <DeletionConfirmationField onChange={setIsConfirmed} />
      <ErrorBanner error={deletion.error} />
      <Button
        label={
          drafts.length > 1
            ? t('dialog.deleteAll', { count: drafts.length })
            : t('deletePermanently')
        }
        variant="danger"
        disabled={!isConfirmed}
        isLoading={deletion.isPending}
        onPress={() =>
          deletion.mutate({ id: draft.id, confirmation: DELETION_CONFIRMATION, includeSiblings })
        }
      />
    </>
  );
}

export function DeletionModal({ draftId, onClose }) {
  const { t } = useTranslation('archive');
  const showToast = useToast();
  const query = useWorkspaceQuery(
    ['deletionPreview', draftId],
    http => previewDraftDeletion(http, draftId),
    // A cached preview could omit a warning.
    { gcTime: 0 },
  );

  function finishDeletion() {
    onClose();
    showToast(t('deleted'));
  }

  return (
    <ModalCard title={t('dialog.title')} onClose={onClose}>
      {query.data ? (
        <DeletionForm preview={query.data} onDeleted={finishDeletion} />
      ) : (
        <QueryFallback query={query} />
      )}
    </ModalCard>
  );
}
