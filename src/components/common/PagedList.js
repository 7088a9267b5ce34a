import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useNextPageLoader } from '../../hooks/workspaceQueries';
import { SPACING } from '../../theme/tokens';
import { Column } from '../layout/Flex';
import { ErrorBanner } from './ErrorBanner';
import { QueryFallback } from './QueryFallback';

// FlashList would otherwise hold the scroll position and hide a new first row above it.
const VISIBLE_POSITION_OPTIONS = { disabled: true };

const ItemSeparator = () => <View style={styles.separator} />;

/**
 * Shows a usePagedQuery result, with paging, pull to refresh and the loading, error and offline
 * states. `header` and `emptyState` are elements. Pass `data` to show rows derived from the query.
 */
export function PagedList({ query, data = query.data, header, emptyState, ...props }) {
  const refreshControl = usePullToRefresh(query.refetch);
  const loadNextPage = useNextPageLoader(query);

  return (
    <FlashList
      data={data}
      keyExtractor={item => item.id}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={VISIBLE_POSITION_OPTIONS}
      refreshControl={refreshControl}
      onEndReached={loadNextPage}
      ItemSeparatorComponent={ItemSeparator}
      ListHeaderComponent={
        header || query.isRefetchError ? (
          <Column style={styles.header}>
            {header}
            {query.isRefetchError && <ErrorBanner error={query.error} onRetry={query.refetch} />}
          </Column>
        ) : null
      }
      ListEmptyComponent={query.data ? emptyState : <QueryFallback query={query} />}
      ListFooterComponent={
        <View style={styles.footer}>
          {query.isFetchingNextPage && <QueryFallback query={query} />}
          {query.isFetchNextPageError && <ErrorBanner error={query.error} onRetry={loadNextPage} />}
        </View>
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACING.lg },
  header: { paddingBottom: SPACING.md },
  separator: { height: SPACING.md },
  footer: { paddingTop: SPACING.md },
});
