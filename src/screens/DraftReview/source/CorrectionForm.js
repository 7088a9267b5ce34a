import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { TextField } from '../../../components/forms/TextField';
import { Column } from '../../../components/layout/Flex';
import { useDiscardConfirmation } from '../../../hooks/useDiscardConfirmation';
import { getDraftedText } from './sourceSpans';

export function CorrectionForm({ source, commands, onClose }) {
  const { t } = useTranslation('review');
  const draftedText = getDraftedText(source);
  const [text, setText] = useState(draftedText);
  const isChanged = text !== draftedText;
  useDiscardConfirmation(isChanged);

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
        onPress={() => commands.correctSource(source, text, onClose)}
      />
      <Button label={t('cancel')} variant="link" onPress={onClose} />
    </Column>
  );
}
