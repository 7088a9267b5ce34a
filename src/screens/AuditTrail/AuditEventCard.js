import { useTranslation } from 'react-i18next';
import { Card } from '../../components/common/Card';
import { IconTile } from '../../components/common/IconTile';
import { ThemedText } from '../../components/common/ThemedText';
import { AdaptiveRow } from '../../components/layout/AdaptiveRow';
import { Row } from '../../components/layout/Flex';
import { formatTimeOfDay } from '../../utils/dates';
import { describeAction, describeSubject, getEntityIcon } from './auditActions';

export function AuditEventCard({ event }) {
  const { t } = useTranslation('audit');
  const subject = describeSubject(t, event);
  const { deviceName } = event.detail;
  const actorName = event.actorName ?? t('appName');

  return (
    <Card accessible>
      <Row gap="md" align="flex-start">
        <IconTile icon={getEntityIcon(event.entityType)} />
        <AdaptiveRow
          fill
          align="flex-start"
          trailing={
            <ThemedText variant="caption" color="muted">
              {formatTimeOfDay(event.at)}
            </ThemedText>
          }
        >
          <ThemedText variant="strong">{describeAction(t, event.action)}</ThemedText>
          {subject ? (
            <ThemedText variant="small" numberOfLines={3}>
              {subject}
            </ThemedText>
          ) : null}
          <ThemedText variant="caption" color="muted">
            {deviceName ? t('actorOnDevice', { actorName, deviceName }) : actorName}
          </ThemedText>
        </AdaptiveRow>
      </Row>
    </Card>
  );
}
