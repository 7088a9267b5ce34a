import { useTranslation } from 'react-i18next';
import { LabeledCard } from '../../components/common/LabeledCard';
import { LetterheadImage } from '../../components/common/LetterheadImage';
import { ThemedText } from '../../components/common/ThemedText';
import { useWorkspace } from '../../context/WorkspaceContext';
import { LetterheadActions } from './LetterheadActions';

export function LetterheadSection({ template }) {
  const { t } = useTranslation('templates');

  const { isOwner } = useWorkspace();
  return (
    <LabeledCard label={t('letterhead.title')}>
      {template.letterheadUrl && <LetterheadImage template={template} />}
      <ThemedText variant="small" color="muted">
        {t(template.letterheadUrl ? 'letterhead.imageHint' : 'letterhead.typesetHint')}
      </ThemedText>
      {isOwner && <LetterheadActions template={template} />}
    </LabeledCard>
  );
}
