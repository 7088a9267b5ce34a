import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { importMatters } from '../../api/matters';
import { Button } from '../../components/common/Button';
import { ErrorBanner } from '../../components/common/ErrorBanner';
import { Screen } from '../../components/layout/Screen';
import { useWorkspaceMutation } from '../../hooks/workspaceQueries';
import { SPACING } from '../../theme/tokens';
import { ImportedRowCard } from './ImportedRowCard';
import { OUTCOMES, selectRows } from './importOutcomes';
import { ImportSummary } from './ImportSummary';

const renderRow = ({ item }) => (
  <View style={styles.row}>
    <ImportedRowCard row={item} />
  </View>
);

export function ImportPreview({ text, report, onEdit, onImported }) {
  const { t } = useTranslation('matters');
  const mutation = useWorkspaceMutation(importMatters, { onSuccess: onImported });
  const newRowCount = selectRows(report, 'new').length;

  return (
    <Screen
      title={t('import.title')}
      actions={<Button label={t('import.edit')} variant="link" isCompact onPress={onEdit} />}
      footer={
        <>
          <ErrorBanner error={mutation.error} />
          <Button
            label={t('import.submit', { count: newRowCount })}
            disabled={newRowCount === 0}
            isLoading={mutation.isPending}
            onPress={() => mutation.mutate(text)}
          />
        </>
      }
    >
      <FlashList
        data={OUTCOMES.flatMap(outcome => selectRows(report, outcome))}
        keyExtractor={row => String(row.lineNumber)}
        renderItem={renderRow}
        contentContainerStyle={styles.content}
        ListHeaderComponent={<ImportSummary report={report} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACING.lg },
  row: { paddingTop: SPACING.md },
});
