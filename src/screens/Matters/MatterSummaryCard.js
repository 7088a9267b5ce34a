import Folder from 'lucide-react-native/icons/folder';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/common/Badge';
import { Card } from '../../components/common/Card';
import { Inset } from '../../components/common/Inset';
import { ThemedText } from '../../components/common/ThemedText';
import { AdaptiveRow } from '../../components/layout/AdaptiveRow';
import { Column, Row } from '../../components/layout/Flex';
import { describeMatter } from '../../components/matters/describeMatter';
import { useAppearance } from '../../context/AppearanceContext';
import { ICON_SIZES } from '../../theme/tokens';

export function MatterSummaryCard({ matter }) {
  const { t } = useTranslation('matters');
  const { colors } = useAppearance();
  const badge = (
    <Badge
      label={t(`statuses.${matter.status}`)}
      tone={matter.status === 'open' ? 'success' : 'muted'}
    />
  );
  return (
    <Card>
      <AdaptiveRow align="flex-start" trailing={badge}>
        <ThemedText role="heading" variant="title" numberOfLines={3}>
          {matter.title}
        </ThemedText>
        <ThemedText variant="small" color="muted" numberOfLines={2}>
          {describeMatter(matter)}
        </ThemedText>
      </AdaptiveRow>
      <Inset>
        <Row>
          <Folder size={ICON_SIZES.sm} color={colors.muted} />
          <Column fill>
            <ThemedText variant="small" numberOfLines={1}>
              {matter.folderPath}
            </ThemedText>
          </Column>
        </Row>
      </Inset>
    </Card>
  );
}
