import { View } from 'react-native';
import { createStyleHook } from '../../../hooks/createStyleHook';

export function Divider() {
  return <View style={useStyles().rule} />;
}

const useStyles = createStyleHook(colors => ({
  rule: { height: 1, backgroundColor: colors.border },
}));
