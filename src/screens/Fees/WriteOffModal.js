import { useTranslation } from 'react-i18next';
import { writeOffFee } from '../../api/fees';
import { EntryModal } from './EntryModal';
import { useEntryForm } from './useEntryForm';

export function WriteOffModal({ fee, onClose }) {
  const { t } = useTranslation('fees');
  const form = useEntryForm({
    fee,
    sendEntry: writeOffFee,
    savedMessage: t('writeOff.saved'),
    onSaved: onClose,
  });
  return <EntryModal kind="writeOff" form={form} fee={fee} onClose={onClose} />;
}
