import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '../../components/common/Badge';
import { Button } from '../../components/common/Button';
import { ThemedText } from '../../components/common/ThemedText';
import { Touchable } from '../../components/common/Touchable';
import { Row } from '../../components/layout/Flex';
import { useAppearance } from '../../context/AppearanceContext';
import { useEntitlementGuard } from '../../hooks/useEntitlementGuard';
import { FONT_SCALES, ICON_SIZES, SPACING } from '../../theme/tokens';
import { formatMoney } from '../../utils/money';
import { useDocument, useEditorState } from './document/DocumentContext';
import { useFeeTotals } from './fees/useFeeTotals';

/** The open flags and the fee total, which may be scrolled out of view. */
function FooterSummary({ onShowFlag }) {
  const { t } = useTranslation('review');
  const { colors } = useAppearance();
  const { draft } = useDocument();
  const flagCount = useEditorState(state => state.content.reviewFlags.length);
  const { total } = useFeeTotals();
  const isFeeNote = draft.type === 'fee_note';
  if (flagCount === 0 && !isFeeNote) {
    return null;
  }
  return (
    <Row justify="space-between" wrap>
      {isFeeNote && (
        <ThemedText variant="section" maxFontSizeMultiplier={FONT_SCALES.maxDisplay}>
          {t('fees.total')} {formatMoney(total, draft.currency)}
        </ThemedText>
      )}
      {flagCount > 0 && (
        <Touchable
          accessibilityHint={t('flags.scrollHint')}
          style={styles.flagButton}
          onPress={onShowFlag}
        >
          <Badge label={t('flagCount', { count: flagCount })} tone="warning" />
          <ChevronRight size={ICON_SIZES.md} color={colors.warning} />
        </Touchable>
      )}
    </Row>
  );
}

export function ReviewFooter({ commands, onShowFlag }) {
  const { t } = useTranslation('review');
  const runIfEntitled = useEntitlementGuard();
  const { draft, isEditable } = useDocument();
  const isDirty = useEditorState(state => state.isDirty);
  const isSaving = useEditorState(state => state.isSaving);
  // Saving an edit makes a failed draft ready.
  const isSendBlocked = draft.status === 'failed' && !isDirty;

  return (
    <>
      {isEditable && <FooterSummary onShowFlag={onShowFlag} />}
      <Row>
        {isEditable && (
          <Button
            label={t(isDirty ? 'save' : 'saved')}
            icon={isDirty ? undefined : Check}
            variant={isDirty ? 'outline' : 'neutral'}
            isLoading={isSaving}
            disabled={!isDirty || commands.isPending}
            style={styles.button}
            onPress={commands.saveDraft}
          />
        )}
        <Button
          label={t('send')}
          icon={Send}
          disabled={commands.isPending || isSendBlocked}
          style={styles.button}
          onPress={() => runIfEntitled(commands.openSend)}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
  flagButton: { flexDirection: 'row', alignItems: 'center', marginVertical: -SPACING.sm },
});
