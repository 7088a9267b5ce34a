import { useNavigation } from '@react-navigation/native';
import Briefcase from 'lucide-react-native/icons/briefcase';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/common/Badge';
import { Card } from '../../components/common/Card';
import { IconTile } from '../../components/common/IconTile';
import { ThemedText } from '../../components/common/ThemedText';
import { Column, Row } from '../../components/layout/Flex';
import { describeMatter } from '../../components/matters/describeMatter';
import { ROUTE_NAMES } from '../../constants/routeNames';

export function MatterCard({ matter }) {
  const { t } = useTranslation('matters');
  const navigation = useNavigation();
  const isClosed = matter.status === 'closed';
  return (
    <Card onPress={() => navigation.navigate(ROUTE_NAMES.matterDetail, { matterId: matter.id })}>
      <Row gap="md">
        <IconTile icon={Briefcase} tone={isClosed ? 'muted' : 'accent'} />
        <Column fill gap="xxs">
          <ThemedText variant="strong" numberOfLines={2}>
            {matter.title}
          </ThemedText>
          <ThemedText variant="caption" color="muted" numberOfLines={2}>
            {describeMatter(matter)}
          </ThemedText>
        </Column>
        {isClosed && <Badge label={t('statuses.closed')} tone="muted" />}
      </Row>
    </Card>
  );
}
