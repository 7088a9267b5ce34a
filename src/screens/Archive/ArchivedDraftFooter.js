import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { restoreDraft } from '../../api/drafts';
import { Button } from '../../components/common/Button';
import { DraftCardFooter } from '../../components/drafts/DraftCardFooter';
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
      <Button
        label={t('restore')}
        icon={ArchiveRestore}
        variant="link"
        isCompact
        isLoading={restoration.isPending}
        onPress={() => restoration.mutate(draft)}
      />
      {isOwner && (
        <Button
          label={t('deletePermanently')}
          icon={Trash2}
          variant="dangerLink"
          isCompact
          onPress={() => onDelete(draft.id)}
        />
      )}
    </DraftCardFooter>
  );
}
