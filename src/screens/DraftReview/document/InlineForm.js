import { Column } from '../../../components/layout/Flex';
import { createStyleHook } from '../../../hooks/createStyleHook';
import { RADII, SPACING } from '../../../theme/tokens';

/** The frame of the fields that replace a fee line or a recipient while it is edited. */
export function InlineForm({ children }) {
  return <Column style={useStyles().form}>{children}</Column>;
}

const useStyles = createStyleHook(colors => ({
  form: {
    marginHorizontal: -SPACING.sm,
    marginVertical: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADII.tile,
    borderWidth: 1,
    borderColor: colors.accent,
  },
}));
