import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useAppearance } from '../context/AppearanceContext';
import { useIsOnline } from './deviceStatus';

/** Return a `refreshControl` that spins for the user's own pull only, not for background refetches. */
export function usePullToRefresh(onRefresh) {
  const { colors } = useAppearance();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function refreshContent() {
    setIsRefreshing(true);
    onRefresh().finally(() => setIsRefreshing(false));
  }

  return (
    onRefresh && (
      <RefreshControl
        // An offline refetch waits for the connection, and would spin until then.
        refreshing={isRefreshing && isOnline}
        onRefresh={refreshContent}
        tintColor={colors.accent}
        colors={[colors.accent]}
        progressBackgroundColor={colors.card}
      />
    )
  );
}
