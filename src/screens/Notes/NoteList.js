import Archive from 'lucide-react-native/icons/archive';
import { useTranslation } from 'react-i18next';
import { archiveDraft, listDrafts } from '../../api/drafts';
import { EmptyState } from '../../components/common/EmptyState';
import { PagedList } from '../../components/common/PagedList';
import { DraftCard } from '../../components/drafts/DraftCard';
import { DraftCardButton, DraftCardFooter } from '../../components/drafts/DraftCardFooter';
import { DOCUMENT_TYPE_ICONS } from '../../constants/drafts';
import { useToast } from '../../context/ToastContext';
import { useWorkspace } from '../../context/WorkspaceContext';
import { useItemMutation } from '../../hooks/useItemMutation';
import { usePagedQuery } from '../../hooks/workspaceQueries';

function ClearNoteFooter({ note }) {
  const { t } = useTranslation('actions');
  const showToast = useToast();
  const archiving = useItemMutation(note.id, archiveDraft, {
    onSuccess: () => showToast(t('movedToArchive')),
  });
  return (
    <DraftCardFooter error={archiving.error}>
      <DraftCardButton
        label={t('notes.clear')}
        icon={Archive}

        isLoading={archiving.isPending}
        onPress={() => archiving.mutate(note)}
      />
    </DraftCardFooter>
  );
}

export function NoteList({ matterId, matterFilter }) {
  const { t } = useTranslation('actions');
  const { canEdit } = useWorkspace();
  const query = usePagedQuery('drafts', listDrafts, { type: 'note', matterId });
  const renderNote = ({ item }) => (
    <DraftCard draft={item} footer={canEdit && <ClearNoteFooter note={item} />} />
  );

  return (
    <PagedList
      query={query}
      renderItem={renderNote}
      header={matterFilter}
      emptyState={
        <EmptyState
          icon={DOCUMENT_TYPE_ICONS.note}
          title={t('notes.emptyTitle')}
          hint={t('notes.emptyHint')}
        />
      }
    />
  );
}
