import { View } from 'react-native';
import { createStyleHook } from '../../hooks/createStyleHook';
import { RADII } from '../../theme/tokens';
import { ThemedText } from './ThemedText';

function getInitials(name) {
  const [first = '', ...others] = name
    .trim()
    .split(/\s+/)
    .map(([initial]) => initial);
  return (first + (others.at(-1) ?? '')).toUpperCase();
}

export function Avatar({ name }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.avatar}>
      <ThemedText variant="strong" color="onSolid" allowFontScaling={false}>
        {getInitials(name)}
      </ThemedText>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  avatar: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
    backgroundColor: colors.accent,
  },
}));
