import { useTranslation } from 'react-i18next';
import { CAPTURE_KIND_ICONS } from '../../constants/drafts';
import { useOutbox } from '../../context/OutboxContext';
import { useSession } from '../../context/SessionContext';
import { useObservableValue } from '../../hooks/useObservableValue';
import { getDurationMs } from '../../services/outbox/itemContent';
import { formatTimestamp } from '../../utils/dates';
import { formatDuration } from '../../utils/formatDuration';
import { joinDetails } from '../../utils/joinDetails';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { ItemHeading } from '../common/ItemHeading';
import { ProgressBar } from '../common/ProgressBar';
import { ThemedText } from '../common/ThemedText';
import { OutboxCardActions } from './OutboxCardActions';

const MAX_EXCERPT_LENGTH = 200;
const STATUS_TONES = {
  editing: 'muted',
  recovered: 'success',
  waiting: 'warning',
  uploading: 'accent',
  failed: 'danger',
};

function getDisplayStatus(item, progress) {
  if (item.status === 'queued') {
    return progress === undefined ? 'waiting' : 'uploading';
  }
  return item.status === 'editing' && item.isRecording ? 'recovered' : item.status;
}

function formatTitle(t, item) {
  return item.kind === 'audio'
    ? t('outbox.audio', { duration: formatDuration(getDurationMs(item) / 1000) })
    : t(`outbox.${item.kind}`, { count: item.media.length });
}

function StatusDetail({ item, status, progress }) {
  const { t } = useTranslation('capture');
  switch (status) {
    case 'uploading':
      return <ProgressBar label={t('outbox.progress')} fraction={progress} />;
    case 'failed':
      return (
        <ThemedText role="alert" variant="small" color="danger">
          {item.failure.message ?? t(`errors.${item.failure.code}`)}
        </ThemedText>
      );
    case 'recovered':
    case 'waiting':
      return (
        <ThemedText variant="small" color="muted">
          {t(`outbox.${status}Hint`)}
        </ThemedText>
      );
    default:
      return null;
  }
}

export function OutboxCard({ item }) {
  const { t } = useTranslation('capture');
  const { workspace, workspaces } = useSession();
  const progress = useObservableValue(useOutbox().uploader.progressById, byId => byId[item.id]);
  const status = getDisplayStatus(item, progress);
  const otherWorkspace = workspaces.find(
    ({ id }) => id === item.workspaceId && id !== workspace.id,
  );

  return (
    <Card>
      <ItemHeading
        leading={<IconTile icon={CAPTURE_KIND_ICONS[item.kind]} />}
        title={formatTitle(t, item)}
        description={joinDetails(formatTimestamp(item.capturedAt), otherWorkspace?.name)}
        accessory={<Badge label={t(`outbox.statuses.${status}`)} tone={STATUS_TONES[status]} />}
      />
      {item.text ? (
        <ThemedText variant="small" numberOfLines={2}>
          {item.text.trim().slice(0, MAX_EXCERPT_LENGTH)}
        </ThemedText>
      ) : null}
      <StatusDetail item={item} status={status} progress={progress} />
      {status !== 'uploading' && <OutboxCardActions item={item} />}
    </Card>
  );
}
