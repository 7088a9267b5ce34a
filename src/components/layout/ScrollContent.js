import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { SPACING } from '../../theme/tokens';

// Leaves room between the caret and the keyboard for a screen's footer and the field's error.
const KEYBOARD_CLEARANCE = 120;

/** Padded, scrolling content that keeps the focused field above the keyboard. */
export function ScrollContent({ onRefresh, contentContainerStyle, ...props }) {
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      refreshControl={usePullToRefresh(onRefresh)}
      contentContainerStyle={[styles.content, contentContainerStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.lg, padding: SPACING.lg } });
