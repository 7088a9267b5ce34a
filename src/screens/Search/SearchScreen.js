import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/common/EmptyState';
import { SearchField } from '../../components/forms/SearchField';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { SPACING } from '../../theme/tokens';
import { SearchResults } from './SearchResults';

export default function SearchScreen() {
  const { t } = useTranslation('drafts');
  const [inputText, setInputText] = useState('');
  const searchText = useDebouncedValue(inputText.trim());

  return (
    <Screen title={t('search.title')}>
      <View style={styles.field}>
        <SearchField
          label={t('search.label')}
          value={inputText}
          onChangeText={setInputText}
          autoFocus
        />
      </View>
      {searchText ? (
        <SearchResults searchText={searchText} />
      ) : (
        <ScrollContent>
          <EmptyState icon={Search} title={t('search.promptTitle')} hint={t('search.promptHint')} />
        </ScrollContent>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ field: { padding: SPACING.lg, paddingBottom: SPACING.xs } });
