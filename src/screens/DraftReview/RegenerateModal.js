import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { ModalCard } from '../../components/common/ModalCard';
import { ThemedText } from '../../components/common/ThemedText';
import { ChipField } from '../../components/forms/ChipField';
import { DOCUMENT_TYPES } from '../../constants/drafts';

export function RegenerateModal({ draft, commands, onClose }) {
  const { t } = useTranslation('review');
  // Until the user chooses, the dictation decides the type.
  const [chosenType, setChosenType] = useState();

  function confirmRegeneration() {
    onClose();
    commands.regenerateDraft(chosenType);
  }

  return (
    <ModalCard title={t('regenerate.title')} onClose={onClose}>
      <ThemedText color="muted">{t('regenerate.message')}</ThemedText>
      <ChipField
        label={t('regenerate.type')}
        options={DOCUMENT_TYPES.map(type => ({ value: type, label: t(`documentTypes.${type}`) }))}
        value={chosenType ?? draft.type}
        onChange={setChosenType}
      />
      <Button label={t('menu.regenerate')} icon={RefreshCw} onPress={confirmRegeneration} />
    </ModalCard>
  );
}
