import { Text } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import { FONT_SCALES, TEXT_VARIANTS } from '../../theme/tokens';

/** `variant` is a key of TEXT_VARIANTS, and `color` a key of the colour scheme. */
export function ThemedText({ variant = 'body', color = 'text', align, style, ...props }) {
  const { colors } = useAppearance();
  return (
    <Text
      maxFontSizeMultiplier={variant === 'display' ? FONT_SCALES.maxDisplay : undefined}
      style={[TEXT_VARIANTS[variant], { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}
