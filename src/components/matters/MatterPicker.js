import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../hooks/deviceStatus';
import { SPACING } from '../../theme/tokens';
import { Button } from '../common/Button';
import { ModalCard } from '../common/ModalCard';
import { SearchField } from '../forms/SearchField';
import { MatterSearchResults } from './MatterSearchResults';
import { NewMatterModal } from './NewMatterModal';

/**
 * A searchable list of matters that works offline. It is open while it is rendered, so
 * `onSelect(matter)` must close it. With `canCreate`, the user can create and select a new matter.
 */
export function MatterPicker({ selectedId, suggestedIds, canCreate, onSelect, onClose }) {
  const { t } = useTranslation('matters');
  const isOnline = useIsOnline();
  const [searchText, setSearchText] = useState('');
  const [isCreating, setIsCreating] = useState(false);

  if (isCreating) {
    return (
      <NewMatterModal
        initialTitle={searchText}
        onCreated={onSelect}
        onClose={() => setIsCreating(false)}
      />
    );
  }
  return (
    <ModalCard title={t('picker.title')} onClose={onClose} isFullHeight>
      <View style={styles.section}>
        <SearchField label={t('search')} value={searchText} onChangeText={setSearchText} />
      </View>
      <MatterSearchResults
        searchText={searchText}
        selectedId={selectedId}
        suggestedIds={suggestedIds}
        onSelect={onSelect}
      />
      {canCreate && isOnline && (
        <View style={styles.section}>
          <Button
            label={t('newMatter')}
            icon={Plus}
            variant="outline"
            onPress={() => setIsCreating(true)}
          />
        </View>
      )}
    </ModalCard>
  );
}

const styles = StyleSheet.create({
  section: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
