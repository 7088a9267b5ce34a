import { StyleSheet, View } from 'react-native';
import { Column, Row } from '../../../components/layout/Flex';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { SPACING } from '../../../theme/tokens';
import { DocumentText } from './DocumentText';

/** `label` and `value` are elements. */
export function DetailColumns({ label, value }) {
  if (useIsLargeText()) {
    return (
      <View>
        {label}
        {value}
      </View>
    );
  }
  return (
    <Row align="flex-start">
      <View style={styles.label}>{label}</View>
      <View style={styles.value}>{value}</View>
    </Row>
  );
}

/** Particulars from the matter and the settings. `details` maps each label to its value, if any. */
export function DetailTable({ details }) {
  const rows = Object.entries(details).filter(([, value]) => value);
  return (
    <Column gap="xs" style={rows.length > 0 && styles.table}>
      {rows.map(([label, value]) => (
        <DetailColumns
          key={label}
          label={
            <DocumentText variant="small" color="muted">
              {label}
            </DocumentText>
          }
          value={<DocumentText variant="small">{value}</DocumentText>}
        />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  table: { paddingVertical: SPACING.sm },
  label: { width: 96 },
  value: { flex: 1 },
});
