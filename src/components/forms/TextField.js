import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import { createStyleHook } from '../../hooks/createStyleHook';
import { ICON_SIZES, SPACING, TEXT_VARIANTS } from '../../theme/tokens';
import { FieldFrame, useFieldStyles } from './FieldFrame';

/** `trailing` is a control at the end of the box. Other props go to the TextInput. */
export function TextField({
  label,
  hint,
  errorMessage,
  icon: Icon,
  trailing,
  onBlur,
  style,
  ...props
}) {
  const styles = useStyles();
  const fieldStyles = useFieldStyles();
  const { colors, isDark } = useAppearance();
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <FieldFrame label={label} hint={hint} errorMessage={errorMessage}>
      <View
        style={[
          fieldStyles.box,
          isFocused && fieldStyles.focused,
          errorMessage && fieldStyles.invalid,
          trailing && styles.withTrailing,
        ]}
      >
        {Icon && <Icon size={ICON_SIZES.md} color={colors.muted} />}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.muted}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={[styles.input, props.multiline && styles.multiline, style]}
          {...props}
        />
        {trailing}
      </View>
    </FieldFrame>
  );
}

const useStyles = createStyleHook(colors => ({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: SPACING.md,
    fontSize: TEXT_VARIANTS.body.fontSize,
    color: colors.text,
    // The surrounding box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
  withTrailing: { paddingRight: 0 },
}));
