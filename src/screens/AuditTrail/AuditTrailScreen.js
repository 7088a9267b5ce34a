import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { listAuditEvents } from '../../api/audit';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/layout/Screen';
import { usePagedQuery } from '../../hooks/workspaceQueries';
import { AuditEventCard } from './AuditEventCard';
import { AuditFilterDialog } from './AuditFilterDialog';
import { AuditFilterSummary } from './AuditFilterSummary';

const renderEvent = ({ item }) => <AuditEventCard event={item} />;

export default function AuditTrailScreen() {
  const { t } = useTranslation('audit');
  const [filter, setFilter] = useState({});
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const { actor, ...params } = filter;
  const query = usePagedQuery(
    'auditEvents',
    listAuditEvents,
    { ...params, actorId: actor?.id },
    {
      // Downloads are audited but publish no live event.
      staleTime: 0,
    },
  );

  function applyFilter(nextFilter) {
    setFilter(nextFilter);
    setIsFilterOpen(false);
  }

  return (
    <Screen
      title={t('screens.AuditTrail')}
      actions={
        <Button
          label={t('filter.title')}
          variant="link"
          isCompact
          onPress={() => setIsFilterOpen(true)}
        />
      }
    >
      <PagedList
        query={query}
        renderItem={renderEvent}
        header={
          Object.values(filter).some(Boolean) && (
            <AuditFilterSummary filter={filter} onClear={() => setFilter({})} />
          )
        }
        emptyState={
          <EmptyState icon={ScrollText} title={t('empty.title')} hint={t('empty.hint')} />
        }
      />
      {isFilterOpen && (
        <AuditFilterDialog
          initialFilter={filter}
          onApply={applyFilter}
          onClose={() => setIsFilterOpen(false)}
        />
      )}
    </Screen>
  );
}
