import Archive from 'lucide-react-native/icons/archive';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { listDrafts } from '../../api/drafts';
import { EmptyState } from '../../components/common/EmptyState';
import { PagedList } from '../../components/common/PagedList';
import { DraftCard } from '../../components/drafts/DraftCard';
import { Screen } from '../../components/layout/Screen';
import { useWorkspace } from '../../context/WorkspaceContext';
import { usePagedQuery } from '../../hooks/workspaceQueries';
import { ArchivedDraftFooter } from './ArchivedDraftFooter';
import { DeletionModal } from './DeletionModal';

export default function ArchiveScreen() {
  const { t } = useTranslation('archive');
  const { canEdit } = useWorkspace();
  const [deletionDraftId, setDeletionDraftId] = useState(null);
  const query = usePagedQuery('drafts', listDrafts, { status: 'archived' });

  const renderDraft = ({ item }) => (
    <DraftCard
      draft={item}
      footer={canEdit && <ArchivedDraftFooter draft={item} onDelete={setDeletionDraftId} />}
    />
  );

  return (
    <Screen title={t('screens.Archive')}>
      <PagedList
        query={query}
        renderItem={renderDraft}
        emptyState={<EmptyState icon={Archive} title={t('empty.title')} hint={t('empty.hint')} />}
      />
      {deletionDraftId && (
        <DeletionModal draftId={deletionDraftId} onClose={() => setDeletionDraftId(null)} />
      )}
    </Screen>
  );
}
