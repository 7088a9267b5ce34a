import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStyleHook } from '../../hooks/createStyleHook';
import { LabeledCard } from './LabeledCard';

/** A LabeledCard of rows with hairlines between them. */
export function RowGroup({ children, ...props }) {
  const styles = useStyles();
  return (
    <LabeledCard style={styles.card} {...props}>
      {Children.toArray(children).map((row, index) => (
        <View key={row.key} style={index > 0 && styles.divider}>
          {row}
        </View>
      ))}
    </LabeledCard>
  );
}

const useStyles = createStyleHook(colors => ({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  divider: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.border },
}));
