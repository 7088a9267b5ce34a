import Svg, { Path } from 'react-native-svg';
import { useAppearance } from '../../context/AppearanceContext';
import { subpaths, viewBox } from '../../theme/brandMark.json';

/** The mark of the app icon. `color` is a key of the colour scheme. */
export function BrandMark({ size, color = 'accent' }) {
  const { colors } = useAppearance();
  return (
    <Svg aria-hidden width={size} height={size} viewBox={viewBox}>
      <Path d={subpaths.join('')} fill={colors[color]} fillRule="evenodd" />
    </Svg>
  );
}
