import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { ThemedText } from '../../components/common/ThemedText';
import { useWorkspace } from '../../context/WorkspaceContext';
import { createStyleHook } from '../../hooks/createStyleHook';
import { RADII } from '../../theme/tokens';
import { LetterheadActions } from './LetterheadActions';
import { TemplateSection } from './TemplateSection';

// The area that a letterhead may fill on the page is 160 by 45 mm.
const LETTERHEAD_ASPECT_RATIO = 160 / 45;

export function LetterheadSection({ template }) {
  const { t } = useTranslation('templates');
  const styles = useStyles();
  const { isOwner } = useWorkspace();
  return (
    <TemplateSection title={t('letterhead.title')}>
      {template.letterheadUrl && (
        <Image
          accessible
          accessibilityLabel={t('letterhead.imageLabel')}
          // The signed URL changes with every response, but the key does not.
          source={{ uri: template.letterheadUrl, cacheKey: template.letterheadKey }}
          contentFit="contain"
          style={styles.image}
        />
      )}
      <ThemedText variant="small" color="muted">
        {t(template.letterheadUrl ? 'letterhead.imageHint' : 'letterhead.typesetHint')}
      </ThemedText>
      {isOwner && <LetterheadActions template={template} />}
    </TemplateSection>
  );
}

const useStyles = createStyleHook(colors => ({
  image: {
    width: '100%',
    aspectRatio: LETTERHEAD_ASPECT_RATIO,
    borderRadius: RADII.input,
    backgroundColor: colors.inset,
  },
}));
