import { FlashList } from '@shopify/flash-list';
import Check from 'lucide-react-native/icons/check';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { createStyleHook } from '../../hooks/createStyleHook';
import { useMatterDirectory } from '../../hooks/useMatterDirectory';
import { createMatterSearch } from '../../services/matterDirectory';
import { SPACING } from '../../theme/tokens';
import { Badge } from '../common/Badge';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { QueryFallback } from '../common/QueryFallback';
import { ThemedText } from '../common/ThemedText';
import { describeMatter } from './describeMatter';

const NO_IDS = [];

function RowDivider() {
  return <View style={useStyles().divider} />;
}

export function MatterSearchResults({ searchText, selectedId, suggestedIds = NO_IDS, onSelect }) {
  const { t } = useTranslation('matters');
  const styles = useStyles();
  const { matters, query } = useMatterDirectory();
  const searchMatters = useMemo(
    () => createMatterSearch(matters, suggestedIds),
    [matters, suggestedIds],
  );

  function renderMarker({ id, status }) {
    if (id === selectedId) {
      return <IconTile icon={Check} size={24} isSolid isRound />;
    }
    if (suggestedIds.includes(id)) {
      return <Badge label={t('picker.suggested')} />;
    }
    return status === 'closed' ? <Badge label={t('statuses.closed')} tone="muted" /> : null;
  }

  return (
    <FlashList
      data={searchMatters(searchText)}
      keyExtractor={matter => matter.id}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.list}
      ItemSeparatorComponent={RowDivider}
      renderItem={({ item: matter }) => (
        <ListRow
          title={matter.title}
          description={describeMatter(matter)}
          aria-selected={matter.id === selectedId}
          trailing={renderMarker(matter)}
          onPress={() => onSelect(matter)}
        />
      )}
      ListEmptyComponent={
        <View style={styles.emptyState}>
          {query.data || matters.length > 0 ? (
            <ThemedText color="muted" align="center">
              {t(matters.length > 0 ? 'list.noMatches' : 'list.empty.open.title')}
            </ThemedText>
          ) : (
            <QueryFallback query={query} />
          )}
        </View>
      }
    />
  );
}

const useStyles = createStyleHook(colors => ({
  list: { paddingHorizontal: SPACING.xs },
  divider: {
    height: StyleSheet.hairlineWidth,
    marginHorizontal: SPACING.md,
    backgroundColor: colors.border,
  },
  emptyState: { padding: SPACING.md },
}));
