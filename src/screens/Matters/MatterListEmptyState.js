import { useNavigation } from '@react-navigation/native';
import Briefcase from 'lucide-react-native/icons/briefcase';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { ROUTE_NAMES } from '../../constants/routeNames';
import { useWorkspace } from '../../context/WorkspaceContext';

export function MatterListEmptyState({ isSearching, status }) {
  const { t } = useTranslation('matters');
  const navigation = useNavigation();
  const { canEdit } = useWorkspace();

  if (isSearching) {
    return <EmptyState icon={SearchX} title={t('list.noMatches')} hint={t('list.noMatchesHint')} />;
  }
  return (
    <EmptyState
      icon={Briefcase}
      title={t(`list.empty.${status}.title`)}
      hint={t(`list.empty.${status}.hint`)}
    >
      {canEdit && status === 'open' && (
        <Button
          label={t('list.importFromSpreadsheet')}
          variant="outline"
          onPress={() => navigation.navigate(ROUTE_NAMES.matterImport)}
        />
      )}
    </EmptyState>
  );
}
