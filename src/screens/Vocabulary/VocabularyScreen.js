import { keepPreviousData } from '@tanstack/react-query';
import BookA from 'lucide-react-native/icons/book-a';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { listVocabularyTerms } from '../../api/vocabulary';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { PagedList } from '../../components/common/PagedList';
import { ThemedText } from '../../components/common/ThemedText';
import { SearchField } from '../../components/forms/SearchField';
import { Screen } from '../../components/layout/Screen';
import { useWorkspace } from '../../context/WorkspaceContext';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { usePagedQuery } from '../../hooks/workspaceQueries';
import { TermCard } from './TermCard';
import { TermFormModal } from './TermFormModal';

const NEW_ENTRY = { term: '', misheardAs: '' };

export default function VocabularyScreen() {
  const { t } = useTranslation('vocabulary');
  const { canEdit } = useWorkspace();
  const [searchText, setSearchText] = useState('');
  const [editedEntry, setEditedEntry] = useState(null);
  const query = useDebouncedValue(searchText);
  const termsQuery = usePagedQuery(
    'vocabulary',
    listVocabularyTerms,
    { query },
    { placeholderData: keepPreviousData },
  );
  const emptyStateKey = query ? 'noResults' : 'empty';

  return (
    <Screen
      title={t('title')}
      footer={
        canEdit && <Button label={t('add')} icon={Plus} onPress={() => setEditedEntry(NEW_ENTRY)} />
      }
    >
      <PagedList
        query={termsQuery}
        header={
          <>
            <ThemedText variant="small" color="muted">
              {t('introduction')}
            </ThemedText>
            <SearchField label={t('search')} value={searchText} onChangeText={setSearchText} />
          </>
        }
        renderItem={({ item }) => (
          <TermCard entry={item} onPress={canEdit ? () => setEditedEntry(item) : undefined} />
        )}
        emptyState={
          <EmptyState
            icon={BookA}
            title={t(`${emptyStateKey}.title`)}
            hint={t(`${emptyStateKey}.hint`)}
          />
        }
      />
      {editedEntry && <TermFormModal entry={editedEntry} onClose={() => setEditedEntry(null)} />}
    </Screen>
  );
}
