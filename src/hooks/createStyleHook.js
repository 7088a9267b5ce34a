import { StyleSheet } from 'react-native';
import { useAppearance } from '../context/AppearanceContext';
import { DARK_COLORS, LIGHT_COLORS } from '../theme/colorSchemes';

/** Build a style sheet once for each colour scheme, and return a hook that selects the current one. */
export function createStyleHook(defineStyles) {
  const lightStyles = StyleSheet.create(defineStyles(LIGHT_COLORS));
  const darkStyles = StyleSheet.create(defineStyles(DARK_COLORS));
  return function useStyles() {
    return useAppearance().isDark ? darkStyles : lightStyles;
  };
}
