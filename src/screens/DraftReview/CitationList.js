import Scale from 'lucide-react-native/icons/scale';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { ListRow } from '../../components/common/ListRow';
import { RowGroup } from '../../components/common/RowGroup';
import { ThemedText } from '../../components/common/ThemedText';
import { Column } from '../../components/layout/Flex';
import { useDocument, useEditorState } from './document/DocumentContext';
import { resolveFlag } from './editor/contentEdits';

export function CitationList() {
  const { t } = useTranslation('review');
  const { editor, isEditable } = useDocument();
  const flags = useEditorState(state => state.content.reviewFlags).filter(
    flag => flag.code === 'unconfirmed_citation',
  );
  if (flags.length === 0) {
    return null;
  }
  return (
    <Column gap="sm">
      <RowGroup label={t('citations.title')}>
        {flags.map(({ id, quote }) => (
          <ListRow
            key={id}
            icon={Scale}
            tone="warning"
            title={quote}
            description={t('citations.notChecked')}
            accessory={
              isEditable && (
                <Button
                  label={t('citations.confirm')}
                  aria-label={`${t('citations.confirm')} ${quote}`}
                  variant="outline"
                  isCompact
                  onPress={() => editor.applyEdit(resolveFlag, id)}
                />
              )
            }
          />
        ))}
      </RowGroup>
      <ThemedText variant="caption" color="muted">
        {t('citations.disclaimer')}
      </ThemedText>
    </Column>
  );
}
