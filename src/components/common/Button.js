import { ActivityIndicator } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import { createStyleHook } from '../../hooks/createStyleHook';
import { ICON_SIZES, RADII, SPACING } from '../../theme/tokens';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: 'onSolid',
  danger: 'onSolid',
  outline: 'accent',
  neutral: 'text',
  link: 'accent',
  dangerLink: 'danger',
};

/** `variant` is a key of LABEL_COLORS. */
export function Button({
  label,
  icon: Icon,
  variant = 'primary',
  isCompact,
  isLoading,
  disabled,
  style,
  ...props
}) {
  const styles = useStyles();
  const labelColor = useAppearance().colors[LABEL_COLORS[variant]];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[styles.button, styles[variant], isCompact && styles.compact, style]}
      {...props}
    >
      {isLoading ? (
        <ActivityIndicator color={labelColor} />
      ) : (
        Icon && <Icon size={ICON_SIZES.md} color={labelColor} />
      )}
      <ThemedText
        variant={isCompact ? 'label' : 'strong'}
        color={LABEL_COLORS[variant]}
        align="center"
        style={styles.label}
      >
        {label}
      </ThemedText>
    </Touchable>
  );
}

const useStyles = createStyleHook(colors => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    borderRadius: RADII.button,
    borderWidth: 1.5,
    borderColor: 'transparent',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  compact: {
    borderRadius: RADII.input,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.accent, boxShadow: `0 4px 8px ${colors.accent}40` },
  danger: { backgroundColor: colors.danger, boxShadow: `0 4px 8px ${colors.danger}40` },
  outline: { borderColor: colors.accent },
  neutral: { backgroundColor: colors.card, borderColor: colors.controlBorder },
}));
