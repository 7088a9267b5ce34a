import { createStyleHook } from '../../hooks/createStyleHook';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { RADII, SPACING } from '../../theme/tokens';
import { ThemedText } from '../common/ThemedText';
import { Column } from '../layout/Flex';

/** The label above a field, and its `errorMessage` or `hint` below. */
export function FieldFrame({ label, hint, errorMessage, children }) {
  useAnnouncement(errorMessage);
  return (
    <Column gap="xs">
      {label ? (
        <ThemedText variant="label" color="muted">
          {label}
        </ThemedText>
      ) : null}
      {children}
      {errorMessage ? (
        <ThemedText role="alert" variant="small" color="danger">
          {errorMessage}
        </ThemedText>
      ) : null}
      {hint && !errorMessage ? (
        <ThemedText variant="caption" color="muted">
          {hint}
        </ThemedText>
      ) : null}
    </Column>
  );
}

export const useFieldStyles = createStyleHook(colors => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 50,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.input,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.inset,
  },
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
}));
