import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { ProgressBar } from '../../components/common/ProgressBar';
import { ThemedText } from '../../components/common/ThemedText';
import { ROUTE_NAMES } from '../../constants/routeNames';
import { useWorkspace } from '../../context/WorkspaceContext';
import { formatShortDate, formatTimestamp } from '../../utils/dates';

function ProcessingNotice({ draft }) {
  const { t } = useTranslation('review');
  return (
    <Card>
      <ThemedText variant="section">{t('processing.title')}</ThemedText>
      <ProgressBar label={t('processing.title')} fraction={draft.progressPct / 100} />
      <ThemedText variant="small" color="muted">
        {t('processing.hint')}
      </ThemedText>
    </Card>
  );
}

function FailureNotice({ draft, commands }) {
  const { t } = useTranslation('review');
  const { canEdit } = useWorkspace();
  return (
    <Banner tone="danger" title={t('failed')} message={draft.lastError}>
      {canEdit && (
        <Button
          label={t('retry')}
          variant="neutral"
          isCompact
          disabled={commands.isPending}
          onPress={() => commands.regenerateDraft()}
        />
      )}
    </Banner>
  );
}

function IssuedNotice({ feeNote: { id, number, issuedOn, cancelledAt, replacementDraftId } }) {
  const { t } = useTranslation('review');
  const navigation = useNavigation();
  const key = cancelledAt ? 'cancelled' : 'issued';
  return (
    <Banner
      tone={cancelledAt ? 'warning' : 'accent'}
      icon={Lock}
      title={t(`${key}.title`, { number, date: formatShortDate(cancelledAt ?? issuedOn) })}
      message={t(`${key}.message`)}
    >
      <Button
        label={t('issued.payments')}
        variant="neutral"
        isCompact
        onPress={() => navigation.navigate(ROUTE_NAMES.feeNote, { feeNoteId: id })}
      />
      {replacementDraftId && (
        <Button
          label={t('cancelled.openReplacement')}
          variant="neutral"
          isCompact
          onPress={() =>
            navigation.replace(ROUTE_NAMES.draftReview, { draftId: replacementDraftId })
          }
        />
      )}
    </Banner>
  );
}

export function StatusNotice({ draft, commands }) {
  const { t } = useTranslation('review');
  if (draft.status === 'processing') {
    return <ProcessingNotice draft={draft} />;
  }
  if (draft.status === 'failed') {
    return <FailureNotice draft={draft} commands={commands} />;
  }
  if (draft.issuedFeeNote) {
    return <IssuedNotice feeNote={draft.issuedFeeNote} />;
  }
  return (
    draft.hasChangedSinceSent && (
      <Banner
        tone="warning"
        title={t('changedSinceSent.title')}
        message={t('changedSinceSent.message', { time: formatTimestamp(draft.sentAt) })}
      />
    )
  );
}
