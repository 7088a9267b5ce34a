import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { updateAction } from '../../api/actions';
import { useToast } from '../../context/ToastContext';
import { useWorkspace } from '../../context/WorkspaceContext';
import { useItemMutation } from '../../hooks/useItemMutation';
import { SPACING } from '../../theme/tokens';
import { ErrorBanner } from '../common/ErrorBanner';
import { IconButton } from '../common/IconButton';
import { ThemedText } from '../common/ThemedText';
import { Touchable } from '../common/Touchable';
import { Row } from '../layout/Flex';
import { DueDateBadge } from './DueDateBadge';

function ActionDetails({ action, isDone, showsMatter }) {
  const matter = showsMatter ? action.matter : null;
  return (
    <>
      <ThemedText color={isDone ? 'muted' : 'text'} style={isDone && styles.doneText}>
        {action.text}
      </ThemedText>
      {(action.dueDate || matter) && (
        <Row wrap>
          {action.dueDate && <DueDateBadge dueDate={action.dueDate} isDone={isDone} />}
          {matter && (
            <ThemedText variant="caption" color="muted" numberOfLines={1} style={styles.matter}>
              {matter.title}
            </ThemedText>
          )}
        </Row>
      )}
    </>
  );
}

/** A row of a RowGroup, with a checkbox. Pressing its text calls `onEdit(action)`.  */
export function ActionRow({ action, onEdit, showsMatter }) {
  const { t } = useTranslation('actions');
  const { canEdit } = useWorkspace();
  const showToast = useToast();
  const completion = useItemMutation(action.id, updateAction, {
    onSuccess: ({ done }) => showToast(t(done ? 'completed' : 'reopened')),
  });
  const isDone = completion.isPending ? !action.done : action.done;
  const details = <ActionDetails action={action} isDone={isDone} showsMatter={showsMatter} />;

  if (!canEdit) {
    return <View style={styles.readOnlyRow}>{details}</View>;
  }
  return (
    <View style={styles.row}>
      <Row gap="xxs" align="flex-start">
        <IconButton
          role="checkbox"
          aria-checked={isDone}
          icon={isDone ? CircleCheck : Circle}
          color={isDone ? 'success' : 'muted'}
          label={t('checkboxLabel', { text: action.text })}
          onPress={() => completion.mutate({ id: action.id, done: !action.done })}
        />
        <Touchable
          accessibilityHint={t('editAction')}
          style={styles.details}
          onPress={() => onEdit(action)}
        >
          {details}
        </Touchable>
      </Row>
      <ErrorBanner error={completion.error} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.xs },
  readOnlyRow: { gap: SPACING.xs, padding: SPACING.md },
  details: { flex: 1, gap: SPACING.xs, paddingVertical: SPACING.md, paddingRight: SPACING.md },
  doneText: { textDecorationLine: 'line-through' },
  matter: { flex: 1, minWidth: '40%' },
});
