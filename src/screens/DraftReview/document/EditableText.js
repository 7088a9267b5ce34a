import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';
import { Touchable } from '../../../components/common/Touchable';
import { useAppearance } from '../../../context/AppearanceContext';
import { createStyleHook } from '../../../hooks/createStyleHook';
import { DOCUMENT_TEXT_VARIANTS } from '../../../theme/documentText';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../../theme/tokens';
import { useDocument } from './DocumentContext';
import { DocumentText, useDocumentTextStyle } from './DocumentText';
import { HighlightedQuotes } from './HighlightedQuotes';

/** Makes one line of text a full touch target, and spaces the paragraphs. */
export const LINE_PADDING = (MIN_TOUCH_SIZE - DOCUMENT_TEXT_VARIANTS.body.lineHeight) / 2;

/** Text that is edited where it stands. `quotes` are flagged words, marked until editing starts. */
export function EditableText({
  label,
  value,
  variant,
  color = 'text',
  quotes = [],
  isSingleLine,
  onFocus,
  ...inputProps
}) {
  const { t } = useTranslation('review');
  const styles = useStyles();
  const textStyle = useDocumentTextStyle(variant);
  const { colors, isDark } = useAppearance();
  const { isEditable } = useDocument();
  const [isFocused, setIsFocused] = useState(false);

  function handleFocus() {
    setIsFocused(true);
    onFocus?.();
  }

  const staticText = value ? (
    <DocumentText variant={variant} color={color} selectable={!isEditable} style={styles.text}>
      <HighlightedQuotes text={value} quotes={quotes} />
    </DocumentText>
  ) : null;
  if (!isEditable) {
    return staticText;
  }
  if (!isFocused && quotes.some(quote => quote && value.includes(quote))) {
    return (
      <Touchable accessibilityHint={t('editHint')} onPress={handleFocus}>
        {staticText}
      </Touchable>
    );
  }
  return (
    <TextInput
      aria-label={label}
      value={value}
      placeholder={label}
      placeholderTextColor={colors.muted}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      multiline
      scrollEnabled={false}
      submitBehavior={isSingleLine ? 'blurAndSubmit' : 'newline'}
      {...inputProps}
      autoFocus={isFocused || inputProps.autoFocus}
      onFocus={handleFocus}
      onBlur={() => setIsFocused(false)}
      style={[
        textStyle,
        { color: colors[color] },
        styles.text,
        styles.input,
        isFocused && styles.focused,
      ]}
    />
  );
}

const useStyles = createStyleHook(colors => ({
  // A multiline input on iOS has its own paddingTop, which paddingVertical does not override.
  text: { paddingTop: LINE_PADDING, paddingBottom: LINE_PADDING },
  input: {
    marginHorizontal: -SPACING.xs,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.input,
    textAlignVertical: 'top',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  focused: { backgroundColor: colors.accentFill },
}));
