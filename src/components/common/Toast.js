import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyleHook } from '../../hooks/createStyleHook';
import { RADII, SPACING } from '../../theme/tokens';
import { ThemedText } from './ThemedText';

// Keeps the toast above a screen's footer buttons.
const BOTTOM_OFFSET = 88;

export function Toast({ message }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={[styles.toast, { bottom: insets.bottom + BOTTOM_OFFSET }]}
    >
      <ThemedText variant="label" color="card" align="center">
        {message}
      </ThemedText>
    </KeyboardStickyView>
  );
}

const useStyles = createStyleHook(colors => ({
  toast: {
    position: 'absolute',
    alignSelf: 'center',
    maxWidth: '90%',
    pointerEvents: 'none',
    borderRadius: RADII.button,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    backgroundColor: colors.text,
  },
}));
