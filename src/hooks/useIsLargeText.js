import { useWindowDimensions } from 'react-native';
import { FONT_SCALES } from '../theme/tokens';

export const useIsLargeText = () => useWindowDimensions().fontScale >= FONT_SCALES.large;
