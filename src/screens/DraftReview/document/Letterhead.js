import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { Column } from '../../../components/layout/Flex';
import { createStyleHook } from '../../../hooks/createStyleHook';
import { useTemplates } from '../../../hooks/useTemplates';
import { SPACING } from '../../../theme/tokens';
import { useEditorState, usePrintedFacts } from './DocumentContext';
import { DocumentText } from './DocumentText';
import { Rule } from './Rule';

export function Letterhead() {
  const { t } = useTranslation('review');
  const styles = useStyles();
  const { counselName, practice } = usePrintedFacts();
  const type = useEditorState(state => state.base.type);
  const imageUrl = useTemplates().data?.find(({ docType }) => docType === type)?.letterheadUrl;

  return (
    <Column style={styles.letterhead}>
      {imageUrl ? (
        <Image
          source={imageUrl}
          alt={t('letterhead')}
          cachePolicy="memory"
          contentFit="contain"
          style={styles.image}
        />
      ) : (
        <Column gap="xxs">
          <DocumentText variant="letterhead">{counselName}</DocumentText>
          <DocumentText variant="small" color="muted" align="center">
            {practice.address.replaceAll('\n', ', ') || practice.chambersName}
          </DocumentText>
        </Column>
      )}
      <Rule />
    </Column>
  );
}

const useStyles = createStyleHook(colors => ({
  letterhead: { marginBottom: SPACING.xs },
  // A letterhead is drawn for white paper, in the dark scheme too.
  image: { height: 80, backgroundColor: colors.onBrandPanel },
}));
