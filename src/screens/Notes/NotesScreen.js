import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionFormModal } from '../../components/actions/ActionFormModal';
import { Button } from '../../components/common/Button';
import { SegmentedControl } from '../../components/forms/SegmentedControl';
import { Screen } from '../../components/layout/Screen';
import { useWorkspace } from '../../context/WorkspaceContext';
import { SPACING } from '../../theme/tokens';
import { ActionList } from './ActionList';
import { MatterFilter } from './MatterFilter';
import { NoteList } from './NoteList';

const LISTS_BY_TAB = { actions: ActionList, notes: NoteList };

export default function NotesScreen({ navigation, route }) {
  const { t } = useTranslation('actions');
  const { canEdit } = useWorkspace();
  // Route params, so that "See all" on Home resets them.
  const { tab = 'actions', matter = null } = route.params ?? {};
  const [isAddingAction, setIsAddingAction] = useState(false);
  const List = LISTS_BY_TAB[tab];
  const tabOptions = Object.keys(LISTS_BY_TAB).map(value => ({ value, label: t(`tabs.${value}`) }));

  const addButton = canEdit && tab === 'actions' && (
    <Button
      icon={Plus}
      label={t('addAction')}

      onPress={() => setIsAddingAction(true)}
    />
  );

  return (
    <Screen title={t('screens.Notes')} footer={addButton}>
      <View style={styles.tabs}>
        <SegmentedControl
          options={tabOptions}
          value={tab}
          onChange={value => navigation.setParams({ tab: value })}
        />
      </View>
      <List
        matterId={matter?.id}
        matterFilter={
          <MatterFilter
            matter={matter}
            onChange={value => navigation.setParams({ matter: value })}
          />
        }
      />
      {isAddingAction && (
        <ActionFormModal matter={matter} onClose={() => setIsAddingAction(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg },
});
