import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { Column } from '../../../components/layout/Flex';
import { useWorkspace } from '../../../context/WorkspaceContext';
import { createStyleHook } from '../../../hooks/createStyleHook';
import { SPACING } from '../../../theme/tokens';
import { useDocument } from './DocumentContext';
import { DocumentText } from './DocumentText';
import { formatCounselName } from './printedFacts';
import { Rule } from './Rule';

export function Letterhead() {
  const { t } = useTranslation('review');
  const styles = useStyles();
  const { workspace } = useWorkspace();
  const { draft, template } = useDocument();
  return (
    <Column style={styles.letterhead}>
      {template?.letterheadUrl ? (
        <Image
          source={template.letterheadUrl}
          alt={t('letterhead')}
          cachePolicy="memory"
          contentFit="contain"
          style={styles.image}
        />
      ) : (
        <Column gap="xxs">
          <DocumentText variant="letterhead">{formatCounselName(draft, workspace)}</DocumentText>
          <DocumentText variant="small" color="muted" align="center">
            {workspace.address.replaceAll('\n', ', ') || workspace.chambersName}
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
