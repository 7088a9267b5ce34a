import { isToday } from 'date-fns/isToday';
import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import { DRAFT_STATUS_TONES } from '../../constants/drafts';
import { formatShortDate, formatTimeOfDay } from '../../utils/dates';
import { Badge } from '../common/Badge';
import { ThemedText } from '../common/ThemedText';
import { Row } from '../layout/Flex';

const formatUpdateTime = timestamp =>
  isToday(parseISO(timestamp)) ? formatTimeOfDay(timestamp) : formatShortDate(timestamp);

export function DraftStatusLine({ draft }) {
  const { t } = useTranslation('drafts');
  return (
    <Row>
      <Row fill wrap gap="xs">
        <Badge label={t(`draftStatuses.${draft.status}`)} tone={DRAFT_STATUS_TONES[draft.status]} />
        {draft.status === 'ready' && draft.reviewFlagCount > 0 && (
          <Badge label={t('flagCount', { count: draft.reviewFlagCount })} tone="warning" />
        )}
        {draft.hasChangedSinceSent && <Badge label={t('card.changedSinceSent')} tone="warning" />}
        {draft.issuedFeeNote?.cancelledAt && <Badge label={t('card.cancelled')} tone="muted" />}
      </Row>
      <ThemedText variant="caption" color="muted">
        {formatUpdateTime(draft.updatedAt)}
      </ThemedText>
    </Row>
  );
}
