import { useNavigation } from '@react-navigation/native';
import Briefcase from 'lucide-react-native/icons/briefcase';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/common/Badge';
import { Card } from '../../components/common/Card';
import { IconTile } from '../../components/common/IconTile';
import { ItemHeading } from '../../components/common/ItemHeading';
import { describeMatter } from '../../components/matters/describeMatter';
import { ROUTE_NAMES } from '../../constants/routeNames';

export function MatterCard({ matter }) {
  const { t } = useTranslation('matters');
  const navigation = useNavigation();
  const isClosed = matter.status === 'closed';
  return (
    <Card onPress={() => navigation.navigate(ROUTE_NAMES.matterDetail, { matterId: matter.id })}>
      <ItemHeading
        leading={<IconTile icon={Briefcase} tone={isClosed ? 'muted' : 'accent'} />}
        title={matter.title}
        description={describeMatter(matter)}
        accessory={isClosed && <Badge label={t('statuses.closed')} tone="muted" />}
        numberOfLines={2}
      />
    </Card>
  );
}
