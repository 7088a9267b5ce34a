import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { TextField } from '../../../components/forms/TextField';
import { Column } from '../../../components/layout/Flex';
import { useDiscardDialog } from '../../../hooks/useDiscardConfirmation';

export function CorrectionForm({ source, correction, commands }) {
  const { t } = useTranslation('review');
  const confirmDiscard = useDiscardDialog();
  const { text, isChanged, setText, closeForm } = correction;

  async function cancelCorrection() {
    if (!isChanged || (await confirmDiscard())) {
      closeForm();
    }
  }

  return (
    <Column>
      <TextField
        label={t('source.correctedText')}
        hint={t('source.correctionHint')}
        value={text}
        multiline
        scrollEnabled={false}
        autoCorrect={false}
        onChangeText={setText}
      />
      <Button
        label={t('source.regenerate')}
        disabled={!isChanged}
        isLoading={commands.isPending}
        onPress={() => commands.correctSource(source, text, closeForm)}
      />
      <Button label={t('cancel')} variant="link" onPress={cancelCorrection} />
    </Column>
  );
}
