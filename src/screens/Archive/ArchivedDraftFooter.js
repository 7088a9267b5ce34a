import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { restoreDraft } from '../../api/drafts';
import { DraftCardButton, DraftCardFooter } from '../../components/drafts/DraftCardFooter';
import { useToast } from '../../context/ToastContext';
import { useWorkspace } from '../../context/WorkspaceContext';
import { useItemMutation } from '../../hooks/useItemMutation';

export function ArchivedDraftFooter({ draft, onDelete }) {
  const { t } = useTranslation('archive');
  const { isOwner } = useWorkspace();
  const showToast = useToast();
  const restoration = useItemMutation(draft.id, restoreDraft, {
    onSuccess: () => showToast(t('restored')),
  });

  return (
    <DraftCardFooter error={restoration.error}>
      <DraftCardButton
        label={t('restore')}
        icon={ArchiveRestore}

        isLoading={restoration.isPending}
        onPress={() => restoration.mutate(draft)}
      />
      {isOwner && (
        <DraftCardButton
          label={t('deletePermanently')}
          icon={Trash}
          variant="dangerLink"

          onPress={() => onDelete(draft.id)}
        />
      )}
    </DraftCardFooter>
  );
}
