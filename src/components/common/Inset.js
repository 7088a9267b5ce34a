import { View } from 'react-native';
import { createStyleHook } from '../../hooks/createStyleHook';
import { RADII, SPACING } from '../../theme/tokens';

/** A filled box inside a Card, for an excerpt or a group of figures. */
export function Inset({ style, ...props }) {
  return <View style={[useStyles().inset, style]} {...props} />;
}

const useStyles = createStyleHook(colors => ({
  inset: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.tile,
    backgroundColor: colors.inset,
  },
}));
