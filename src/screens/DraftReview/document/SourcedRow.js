import TextSearch from 'lucide-react-native/icons/text-search';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/common/IconButton';
import { MIN_TOUCH_SIZE, SPACING } from '../../../theme/tokens';
import { useDocument } from './DocumentContext';

/** `children` beside the page margin, which holds a button to show `span` if there is one. */
export function SourcedRow({ span, itemLabel, children }) {
  const { t } = useTranslation('review');
  const { showSource } = useDocument();
  return (
    <View style={styles.row}>
      <View style={styles.content}>{children}</View>
      {showSource && (
        <View style={styles.margin}>
          {span && (
            <IconButton
              icon={TextSearch}
              label={t('source.showFor', { itemLabel })}
              size="md"
              color="accent"
              onPress={() => showSource(span)}
            />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  content: { flex: 1 },
  margin: { width: MIN_TOUCH_SIZE, marginRight: -SPACING.lg },
});
