import Check from 'lucide-react-native/icons/check';
import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/common/Button';
import { ThemedText } from '../../components/common/ThemedText';
import { Row } from '../../components/layout/Flex';
import { useEntitlementGuard } from '../../hooks/useEntitlementGuard';
import { formatMoney } from '../../utils/money';
import { useDocument, useEditorState } from './document/DocumentContext';
import { useFeeTotals } from './fees/useFeeTotals';

/** The open flags and the fee total, which may be scrolled out of view. */
function FooterSummary() {
  const { t } = useTranslation('review');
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
        <ThemedText variant="label">
          {t('fees.total')} {formatMoney(total, draft.currency)}
        </ThemedText>
      )}
      {flagCount > 0 && (
        <ThemedText variant="label" color="warning">
          {t('flags.count', { count: flagCount })}
        </ThemedText>
      )}
    </Row>
  );
}

export function ReviewFooter({ commands }) {
  const { t } = useTranslation('review');
  const runIfEntitled = useEntitlementGuard();
  const { draft, isEditable } = useDocument();
  const isDirty = useEditorState(state => state.isDirty);
  const isSaving = useEditorState(state => state.isSaving);
  // Saving an edit makes a failed draft ready.
  const isSendBlocked = draft.status === 'failed' && !isDirty;

  return (
    <>
      {isEditable && <FooterSummary />}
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

const styles = StyleSheet.create({ button: { flex: 1 } });
