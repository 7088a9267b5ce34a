import { View } from 'react-native';
import { createStyleHook } from '../../hooks/createStyleHook';
import { RADII } from '../../theme/tokens';

/** `fraction` is from 0 to 1. `label` is what a screen reader says. */
export function ProgressBar({ label, fraction }) {
  const styles = useStyles();
  const percentage = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${percentage}%` }]} />
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  track: { borderRadius: RADII.round, backgroundColor: colors.border },
  bar: { height: 6, borderRadius: RADII.round, backgroundColor: colors.accent },
}));
