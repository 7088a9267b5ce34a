import { keepPreviousData } from '@tanstack/react-query';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { searchDrafts } from '../../api/drafts';
import { EmptyState } from '../../components/common/EmptyState';
import { PagedList } from '../../components/common/PagedList';
import { QueryFallback } from '../../components/common/QueryFallback';
import { useIsOnline } from '../../hooks/deviceStatus';
import { usePagedQuery } from '../../hooks/workspaceQueries';
import { SearchResultCard } from './SearchResultCard';

const PAGE_SIZE = 20;

const renderResult = ({ item }) => <SearchResultCard result={item} />;

export function SearchResults({ searchText }) {
  const { t } = useTranslation('drafts');
  const isOnline = useIsOnline();
  const query = usePagedQuery(
    'search',
    searchDrafts,
    { query: searchText, limit: PAGE_SIZE },
    // Offline, the previous results would stay indefinitely as if they matched the new text.
    { placeholderData: isOnline ? keepPreviousData : undefined },
  );
  const emptyState = query.isPlaceholderData ? (
    <QueryFallback query={query} />
  ) : (
    <EmptyState
      icon={SearchX}
      title={t('search.emptyTitle', { query: searchText })}
      hint={t('search.emptyHint')}
    />
  );
  return <PagedList query={query} renderItem={renderResult} emptyState={emptyState} />;
}
