import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Copy from 'lucide-react-native/icons/copy';
import FileText from 'lucide-react-native/icons/file-text';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/common/Card';
import { IconTile } from '../../components/common/IconTile';
import { ListRow } from '../../components/common/ListRow';
import { RowGroup } from '../../components/common/RowGroup';
import { ThemedText } from '../../components/common/ThemedText';
import { Column, Row } from '../../components/layout/Flex';
import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import { countTrialDays } from '../../utils/countTrialDays';
import { formatShortDate } from '../../utils/dates';

const STATUS_TILES = {
  trialing: { icon: Hourglass, tone: 'accent' },
  active: { icon: BadgeCheck, tone: 'success' },
  past_due: { icon: TriangleAlert, tone: 'warning' },
  expired: { icon: CirclePause, tone: 'warning' },
  cancelled: { icon: CirclePause, tone: 'warning' },
};
const FEATURE_ICONS = { documents: FileText, members: Users, privacy: ShieldCheck };

function StatusCard({ status, trialEndsAt }) {
  const { t } = useTranslation('subscription');
  return (
    <Card>
      <Row gap="md">
        <IconTile size={48} {...STATUS_TILES[status]} />
        <Column fill gap="xxs">
          <ThemedText role="heading" variant="title">
            {t(`titles.${status}`)}
          </ThemedText>
          {status === 'trialing' && (
            <ThemedText variant="strong" color="accent">
              {t('daysLeft', { count: countTrialDays(trialEndsAt) })}
            </ThemedText>
          )}
        </Column>
      </Row>
      <ThemedText color="muted">
        {t(`descriptions.${status}`, { date: formatShortDate(trialEndsAt) })}
      </ThemedText>
    </Card>
  );
}

export function SubscriptionDetails({ subscription }) {
  const { t } = useTranslation('subscription');
  const { clipboard } = useServices();
  const showToast = useToast();

  function copyContact() {
    clipboard.copyText(subscription.operatorContact);
    showToast(t('contact.copied'));
  }

  return (
    <>
      <StatusCard status={subscription.status} trialEndsAt={subscription.trialEndsAt} />
      <RowGroup label={t('plan.label')}>
        {Object.entries(FEATURE_ICONS).map(([feature, icon]) => (
          <ListRow
            key={feature}
            icon={icon}
            title={t(`plan.${feature}.title`)}
            description={t(`plan.${feature}.description`)}
          />
        ))}
      </RowGroup>
      <RowGroup label={t('contact.label')}>
        <ListRow
          icon={Copy}
          title={subscription.operatorContact}
          description={t('contact.hint')}
          trailing={null}
          onPress={copyContact}
        />
      </RowGroup>
    </>
  );
}
