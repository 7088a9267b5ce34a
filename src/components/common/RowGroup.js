import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStyleHook } from '../../hooks/createStyleHook';
import { Column } from '../layout/Flex';
import { Card } from './Card';
import { ThemedText } from './ThemedText';

/** A card of rows with hairlines between them, under an optional `label`. */
export function RowGroup({ label, children, ...props }) {
  const styles = useStyles();
  return (
    <Column gap="sm">
      {label ? (
        <ThemedText role="heading" variant="overline" color="accent">
          {label}
        </ThemedText>
      ) : null}
      <Card style={styles.card} {...props}>
        {Children.toArray(children).map((row, index) => (
          <View key={row.key} style={index > 0 && styles.divider}>
            {row}
          </View>
        ))}
      </Card>
    </Column>
  );
}

const useStyles = createStyleHook(colors => ({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  divider: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.border },
}));
