import Files from 'lucide-react-native/icons/files';
import { useTranslation } from 'react-i18next';
import { listDrafts } from '../../api/drafts';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { PagedList } from '../../components/common/PagedList';
import { DraftCard } from '../../components/drafts/DraftCard';
import { DraftSearchButton } from '../../components/drafts/DraftSearchButton';
import { Screen } from '../../components/layout/Screen';
import { usePagedQuery } from '../../hooks/workspaceQueries';
import { DraftFilters } from './DraftFilters';

const renderDraft = ({ item }) => <DraftCard draft={item} />;

export default function DraftListScreen({ navigation, route }) {
  const { t } = useTranslation('drafts');
  const { status = null, type = null } = route.params ?? {};
  const query = usePagedQuery('drafts', listDrafts, { status, type });

  const emptyState =
    status || type ? (
      <EmptyState icon={Files} title={t('empty.filteredTitle')} hint={t('empty.filteredHint')}>
        <Button
          label={t('empty.showAll')}
          variant="outline"
          isCompact
          onPress={() => navigation.setParams({ status: null, type: null })}
        />
      </EmptyState>
    ) : (
      <EmptyState icon={Files} title={t('empty.title')} hint={t('empty.hint')} />
    );

  return (
    <Screen title={t('screens.Drafts')} actions={<DraftSearchButton />}>
      <PagedList
        query={query}
        renderItem={renderDraft}
        header={<DraftFilters status={status} type={type} onChange={navigation.setParams} />}
        emptyState={emptyState}
      />
    </Screen>
  );
}
