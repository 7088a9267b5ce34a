import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { listMatters } from '../../api/matters';
import { Button } from '../../components/common/Button';
import { PagedList } from '../../components/common/PagedList';
import { SearchField } from '../../components/forms/SearchField';
import { SegmentedControl } from '../../components/forms/SegmentedControl';
import { Screen } from '../../components/layout/Screen';
import { ROUTE_NAMES } from '../../constants/routeNames';
import { useWorkspace } from '../../context/WorkspaceContext';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { usePagedQuery } from '../../hooks/workspaceQueries';
import { MatterCard } from './MatterCard';
import { MatterListEmptyState } from './MatterListEmptyState';

const STATUSES = ['open', 'closed'];

const renderMatter = ({ item }) => <MatterCard matter={item} />;

export default function MatterListScreen({ navigation }) {
  const { t } = useTranslation('matters');
  const { canEdit } = useWorkspace();
  const [status, setStatus] = useState('open');
  const [searchText, setSearchText] = useState('');
  const searchQuery = useDebouncedValue(searchText.trim());
  const isSearching = searchQuery !== '';
  // A search covers closed matters too.
  const query = usePagedQuery(
    'matters',
    listMatters,
    isSearching ? { query: searchQuery } : { status },
  );

  return (
    <Screen
      title={t('screens.Matters')}
      actions={
        canEdit && (
          <Button
            label={t('list.import')}
            variant="link"
            isCompact
            onPress={() => navigation.navigate(ROUTE_NAMES.matterImport)}
          />
        )
      }
      footer={
        canEdit &&
        !isSearching && (
          <Button
            label={t('newMatter')}
            icon={Plus}
            onPress={() => navigation.navigate(ROUTE_NAMES.matterForm)}
          />
        )
      }
    >
      <PagedList
        query={query}
        renderItem={renderMatter}
        emptyState={<MatterListEmptyState isSearching={isSearching} status={status} />}
        header={
          <>
            <SearchField
              label={t('search')}
              placeholder={t('list.searchPlaceholder')}
              value={searchText}
              onChangeText={setSearchText}
            />
            {!isSearching && (
              <SegmentedControl
                options={STATUSES.map(value => ({ value, label: t(`statuses.${value}`) }))}
                value={status}
                onChange={setStatus}
              />
            )}
          </>
        }
      />
    </Screen>
  );
}
