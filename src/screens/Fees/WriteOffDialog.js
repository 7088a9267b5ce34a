import { useTranslation } from 'react-i18next';
import { writeOffFee } from '../../api/fees';
import { EntryDialog } from './EntryDialog';
import { useEntryForm } from './useEntryForm';

export function WriteOffDialog({ fee, onClose }) {
  const { t } = useTranslation('fees');
  const form = useEntryForm({
    fee,
    sendEntry: writeOffFee,
    savedMessage: t('writeOff.saved'),
    onSaved: onClose,
  });
  return <EntryDialog kind="writeOff" form={form} fee={fee} onClose={onClose} />;
}
