import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { Banner, BannerButton } from '../../components/common/Banner';
import { ProgressCard } from '../../components/common/ProgressCard';
import { ROUTE_NAMES } from '../../constants/routeNames';
import { useWorkspace } from '../../context/WorkspaceContext';
import { formatShortDate, formatTimestamp } from '../../utils/dates';

function FailureNotice({ draft, commands }) {
  const { t } = useTranslation('review');
  const { canEdit } = useWorkspace();
  return (
    <Banner tone="danger" title={t('failed')} message={draft.lastError}>
      {canEdit && (
        <BannerButton
          label={t('retry')}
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
      <BannerButton
        label={t('issued.payments')}
        onPress={() => navigation.navigate(ROUTE_NAMES.feeNote, { feeNoteId: id })}
      />
      {replacementDraftId && (
        <BannerButton
          label={t('cancelled.openReplacement')}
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
    return (
      <ProgressCard
        title={t('processing.title')}
        progressPct={draft.progressPct}
        hint={t('processing.hint')}
      />
    );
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
