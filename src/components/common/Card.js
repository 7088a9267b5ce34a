import { View } from 'react-native';
import { createStyleHook } from '../../hooks/createStyleHook';
import { RADII, SPACING } from '../../theme/tokens';
import { Touchable } from './Touchable';

/** With `onPress`, the whole card is one control, so it must not contain others. */
export function Card({ style, ...props }) {
  const styles = useStyles();
  const Container = props.onPress ? Touchable : View;
  return <Container style={[styles.card, style]} {...props} />;
}

const useStyles = createStyleHook(colors => ({
  card: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: `0 2px 8px ${colors.shadow}`,
  },
}));
