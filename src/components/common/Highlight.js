import { Text } from 'react-native';
import { createStyleHook } from '../../hooks/createStyleHook';

/** Marks words inside a text. */
export function Highlight({ children }) {
  return (
    <Text testID="highlight" style={useStyles().highlight}>
      {children}
    </Text>
  );
}

const useStyles = createStyleHook(colors => ({
  highlight: { color: colors.text, backgroundColor: `${colors.warningBorder}55` },
}));
