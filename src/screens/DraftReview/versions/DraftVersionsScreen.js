import History from 'lucide-react-native/icons/history';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { listDraftVersions } from '../../../api/drafts';
import { EmptyState } from '../../../components/common/EmptyState';
import { PagedList } from '../../../components/common/PagedList';
import { ThemedText } from '../../../components/common/ThemedText';
import { Screen } from '../../../components/layout/Screen';
import { useWorkspace } from '../../../context/WorkspaceContext';
import { useDraftQuery } from '../../../hooks/useDraftQuery';
import { usePagedQuery } from '../../../hooks/workspaceQueries';
import { getDraftCapabilities } from '../getDraftCapabilities';
import { VersionCard } from './VersionCard';
import { VersionPreview } from './VersionPreview';

export default function DraftVersionsScreen({ route }) {
  const { draftId } = route.params;
  const { t } = useTranslation('review');
  const { canEdit } = useWorkspace();
  const { data: draft } = useDraftQuery(draftId);
  const versionsQuery = usePagedQuery('draftVersions', listDraftVersions, { draftId });
  const [openSummary, setOpenSummary] = useState(null);
  const isCurrent = summary => summary.id === versionsQuery.data[0].id;

  return (
    <Screen title={t('menu.versions')} subtitle={draft?.title}>
      <PagedList
        query={versionsQuery}
        header={
          <ThemedText variant="small" color="muted">
            {t('versions.introduction')}
          </ThemedText>
        }
        renderItem={({ item }) => (
          <VersionCard
            summary={item}
            isCurrent={isCurrent(item)}
            onPress={() => setOpenSummary(item)}
          />
        )}
        emptyState={
          <EmptyState
            icon={History}
            title={t('versions.emptyTitle')}
            hint={t('versions.emptyHint')}
          />
        }
      />
      {draft && openSummary && (
        <VersionPreview
          draft={draft}
          summary={openSummary}
          canRestore={getDraftCapabilities(draft, canEdit).isEditable && !isCurrent(openSummary)}
          onClose={() => setOpenSummary(null)}
        />
      )}
    </Screen>
  );
}
