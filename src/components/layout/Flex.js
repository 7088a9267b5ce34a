// `gap` is a key of SPACING. `fill` takes the space that the siblings leave.
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/tokens';

export function Row({ gap = 'sm', align = 'center', justify, wrap, fill, style, ...props }) {
  const layout = { gap: SPACING[gap], alignItems: align, justifyContent: justify };
  return (
    <View
      style={[styles.row, layout, wrap && styles.wrap, fill && styles.fill, style]}
      {...props}
    />
  );
}

export function Column({ gap = 'md', align, fill, style, ...props }) {
  return (
    <View
      style={[{ gap: SPACING[gap], alignItems: align }, fill && styles.fill, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  fill: { flex: 1 },
});
