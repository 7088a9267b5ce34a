import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ThemedText } from '../../../components/common/ThemedText';
import { Touchable } from '../../../components/common/Touchable';
import { Row } from '../../../components/layout/Flex';
import { createStyleHook } from '../../../hooks/createStyleHook';
import { RADII, SPACING } from '../../../theme/tokens';
import { PhotoViewer } from './PhotoViewer';

/** Photographed `pages` of a capture. They are cached in memory only, so none is left on the phone. */
export function PhotoStrip({ captureId, pages }) {
  const { t } = useTranslation('review');
  const styles = useStyles();
  const [openPage, setOpenPage] = useState(null);
  const getTitle = page => t('source.page', { number: page.index + 1 });
  // The signature in the URL changes with each refetch.
  const getImageSource = page => ({ uri: page.url, cacheKey: `${captureId}/${page.index}` });

  return (
    <Row>
      {pages.map(page => (
        <Touchable
          key={page.index}
          aria-label={t('source.enlarge', { number: page.index + 1 })}
          style={styles.page}
          onPress={() => setOpenPage(page)}
        >
          <Image
            source={getImageSource(page)}
            cachePolicy="memory"
            contentFit="contain"
            style={styles.image}
          />
          <ThemedText variant="badge" color="accent" align="center">
            {getTitle(page)}
          </ThemedText>
        </Touchable>
      ))}
      {openPage && (
        <PhotoViewer
          title={getTitle(openPage)}
          imageSource={getImageSource(openPage)}
          onClose={() => setOpenPage(null)}
        />
      )}
    </Row>
  );
}

const useStyles = createStyleHook(colors => ({
  page: { flex: 1, gap: SPACING.xs },
  image: { aspectRatio: 3 / 4, borderRadius: RADII.tile, backgroundColor: colors.inset },
}));
