import { createContext, useContext, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { useStoredPreference } from '../hooks/useStoredPreference';
import { DARK_COLORS, LIGHT_COLORS } from '../theme/colorSchemes';

const AppearanceContext = createContext(null);

export function AppearanceProvider({ children }) {
  const [mode, saveMode] = useStoredPreference('appearance', 'system');
  const systemScheme = useColorScheme();
  const isDark = (mode === 'system' ? systemScheme : mode) === 'dark';

  const value = useMemo(
    () => ({ colors: isDark ? DARK_COLORS : LIGHT_COLORS, isDark, mode, saveMode }),
    [isDark, mode, saveMode],
  );
  return <AppearanceContext value={value}>{children}</AppearanceContext>;
}

/** `mode` is "system", "light" or "dark". */
export const useAppearance = () => useContext(AppearanceContext);
