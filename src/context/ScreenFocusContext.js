import { useIsFocused } from '@react-navigation/native';
import { createContext, useContext } from 'react';

const ScreenFocusContext = createContext(true);

function ScreenFocusProvider({ children }) {
  return <ScreenFocusContext value={useIsFocused()}>{children}</ScreenFocusContext>;
}

/** Pass this as a navigator's `screenLayout`. */
export const renderScreenLayout = ({ children }) => (
  <ScreenFocusProvider>{children}</ScreenFocusProvider>
);

/** Unlike useIsFocused, this also works outside a screen, where it returns true. */
export const useIsScreenFocused = () => useContext(ScreenFocusContext);
