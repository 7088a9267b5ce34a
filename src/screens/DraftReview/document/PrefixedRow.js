import { StyleSheet, View } from 'react-native';
import { Row } from '../../../components/layout/Flex';
import { SPACING } from '../../../theme/tokens';
import { DocumentText } from './DocumentText';
import { LINE_PADDING } from './EditableText';

/** An EditableText with a fixed `prefix`, such as a number or "Re:", beside its first line. */
export function PrefixedRow({ prefix, indentLevel = 0, children, ...textProps }) {
  return (
    <Row align="flex-start" style={{ marginLeft: indentLevel * SPACING.xl }}>
      <DocumentText style={styles.prefix} {...textProps}>
        {prefix}
      </DocumentText>
      <View style={styles.content}>{children}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  prefix: { minWidth: SPACING.lg, paddingVertical: LINE_PADDING },
  content: { flex: 1 },
});
