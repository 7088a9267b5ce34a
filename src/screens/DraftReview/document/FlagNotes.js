import Check from 'lucide-react-native/icons/check';
import TextSearch from 'lucide-react-native/icons/text-search';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/common/Button';
import { ThemedText } from '../../../components/common/ThemedText';
import { Row } from '../../../components/layout/Flex';
import { createStyleHook } from '../../../hooks/createStyleHook';
import { RADII, SPACING } from '../../../theme/tokens';
import { resolveFlag } from '../editor/contentEdits';
import { useDocument } from './DocumentContext';

function FlagNote({ flag }) {
  const { t } = useTranslation('review');
  const styles = useStyles();
  const { editor, isEditable, showSource, registerFlagView } = useDocument();
  const viewRef = useRef(null);
  useEffect(() => registerFlagView(viewRef.current), [registerFlagView]);
  return (
    <View ref={viewRef} style={styles.note}>
      <ThemedText variant="overline" color="warning">
        {t(`flags.titles.${flag.code}`)}
      </ThemedText>
      <ThemedText variant="small">{flag.message}</ThemedText>
      <Row wrap>
        {isEditable && (
          <Button
            label={t('flags.markChecked')}
            icon={Check}
            variant="neutral"
            isCompact
            onPress={() => editor.applyEdit(resolveFlag, flag.id)}
          />
        )}
        {showSource && flag.sourceSpan && (
          <Button
            label={t('source.title')}
            aria-label={t('flags.showSource')}
            icon={TextSearch}
            variant="neutral"
            isCompact
            onPress={() => showSource(flag.sourceSpan)}
          />
        )}
      </Row>
    </View>
  );
}

export const FlagNotes = ({ flags }) => flags.map(flag => <FlagNote key={flag.id} flag={flag} />);

const useStyles = createStyleHook(colors => ({
  note: {
    gap: SPACING.xs,
    marginBottom: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADII.input,
    borderLeftWidth: 3,
    borderLeftColor: colors.warningBorder,
    backgroundColor: colors.warningFill,
  },
}));
