import Folder from 'lucide-react-native/icons/folder';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/common/Badge';
import { Card } from '../../components/common/Card';
import { ThemedText } from '../../components/common/ThemedText';
import { Column, Row } from '../../components/layout/Flex';
import { describeMatter } from '../../components/matters/describeMatter';
import { useAppearance } from '../../context/AppearanceContext';
import { createStyleHook } from '../../hooks/createStyleHook';
import { ICON_SIZES, RADII, SPACING } from '../../theme/tokens';

export function MatterSummaryCard({ matter }) {
  const { t } = useTranslation('matters');
  const { colors } = useAppearance();
  const styles = useStyles();
  return (
    <Card>
      <Row align="flex-start">
        <Column fill gap="xxs">
          <ThemedText role="heading" variant="title">
            {matter.title}
          </ThemedText>
          <ThemedText variant="small" color="muted">
            {describeMatter(matter)}
          </ThemedText>
        </Column>
        <Badge
          label={t(`statuses.${matter.status}`)}
          tone={matter.status === 'open' ? 'success' : 'muted'}
        />
      </Row>
      <Row style={styles.folderPath}>
        <Folder size={ICON_SIZES.sm} color={colors.muted} />
        <Column fill>
          <ThemedText variant="small">{matter.folderPath}</ThemedText>
        </Column>
      </Row>
    </Card>
  );
}

const useStyles = createStyleHook(colors => ({
  folderPath: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.tile,
    backgroundColor: colors.inset,
  },
}));
