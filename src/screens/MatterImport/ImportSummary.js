import { useTranslation } from 'react-i18next';
import { Card } from '../../components/common/Card';
import { ThemedText } from '../../components/common/ThemedText';
import { Column, Row } from '../../components/layout/Flex';
import { OUTCOME_TONES, OUTCOMES, selectRows } from './importOutcomes';

export function ImportSummary({ report }) {
  const { t } = useTranslation('matters');
  const readColumns = report.columns
    .filter(column => column.field)
    .map(({ heading, field }) =>
      t('import.columnMapping', { heading, field: t(`import.fields.${field}`) }),
    );
  const ignoredColumns = report.columns
    .filter(column => !column.field)
    .map(column => column.heading);

  return (
    <Card>
      <Row align="flex-start">
        {OUTCOMES.map(outcome => {
          const rowCount = selectRows(report, outcome).length;
          return (
            <Column key={outcome} accessible fill gap="xxs" align="center">
              <ThemedText variant="display" color={rowCount > 0 ? OUTCOME_TONES[outcome] : 'muted'}>
                {rowCount}
              </ThemedText>
              <ThemedText variant="caption" color="muted" align="center">
                {t(`import.outcomes.${outcome}`)}
              </ThemedText>
            </Column>
          );
        })}
      </Row>
      <ThemedText variant="small" color="muted">
        {t('import.columnsRead', { columns: readColumns.join(', ') })}
      </ThemedText>
      {ignoredColumns.length > 0 && (
        <ThemedText variant="small" color="warning">
          {t('import.columnsIgnored', { columns: ignoredColumns.join(', ') })}
        </ThemedText>
      )}
    </Card>
  );
}
