import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/common/Banner';
import { formatMoney, isPositive } from '../../utils/money';

function IssuedFeeNoteWarning({ feeNote: { number, balance, currency } }) {
  const { t } = useTranslation('archive');
  const sentences = [
    isPositive(balance) && t('dialog.unpaidBalance', { amount: formatMoney(balance, currency) }),
    t('dialog.recordKeeping'),
  ];
  return (
    <Banner
      tone="warning"
      title={t('dialog.issuedTitle', { number })}
      message={sentences.filter(Boolean).join(' ')}
    />
  );
}

/** Lists the open actions and issued fee notes that deleting `drafts` would remove. */
export function DeletionWarnings({ drafts }) {
  const { t } = useTranslation('archive');
  const openActions = drafts.flatMap(draft => draft.openActions);
  const feeNotes = drafts.map(draft => draft.issuedFeeNote).filter(Boolean);
  return (
    <>
      {openActions.length > 0 && (
        <Banner
          tone="warning"
          title={t('dialog.openActions', { count: openActions.length })}
          message={openActions.map(action => `• ${action.text}`).join('\n')}
        />
      )}
      {feeNotes.map(feeNote => (
        <IssuedFeeNoteWarning key={feeNote.id} feeNote={feeNote} />
      ))}
    </>
  );
}
