import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { createStyleHook } from '../../hooks/createStyleHook';
import { RADII } from '../../theme/tokens';

// The area that a letterhead may fill on the page is 160 by 45 mm.
const ASPECT_RATIO = 160 / 45;

export function LetterheadImage({ template }) {
  const { t } = useTranslation();
  return (
    <Image
      accessible
      accessibilityLabel={t('letterheadImage')}
      // The signed URL changes with every response, but the key does not.
      source={{ uri: template.letterheadUrl, cacheKey: template.letterheadKey }}
      cachePolicy="memory"
      contentFit="contain"
      style={useStyles().image}
    />
  );
}

const useStyles = createStyleHook(colors => ({
  image: {
    width: '100%',
    aspectRatio: ASPECT_RATIO,
    borderRadius: RADII.input,
    backgroundColor: colors.white,
  },
}));
