import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { listAuditEvents } from '../../api/audit';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { GroupLabel } from '../../components/common/GroupLabel';
import { PagedList } from '../../components/common/PagedList';
import { Column } from '../../components/layout/Flex';
import { Screen } from '../../components/layout/Screen';
import { usePagedQuery } from '../../hooks/workspaceQueries';
import { formatShortDate } from '../../utils/dates';
import { AuditEventCard } from './AuditEventCard';
import { AuditFilterModal } from './AuditFilterModal';
import { AuditFilterSummary } from './AuditFilterSummary';

/** The first event of each day has the date above it. */
function DatedEvent({ event, previousEvent }) {
  const date = formatShortDate(event.at);
  const isFirstOfDay = !previousEvent || formatShortDate(previousEvent.at) !== date;
  return (
    <Column gap="sm">
      {isFirstOfDay && <GroupLabel>{date}</GroupLabel>}
      <AuditEventCard event={event} />
    </Column>
  );
}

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
        renderItem={({ item, index }) => (
          <DatedEvent event={item} previousEvent={query.data[index - 1]} />
        )}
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
        <AuditFilterModal
          initialFilter={filter}
          onApply={applyFilter}
          onClose={() => setIsFilterOpen(false)}
        />
      )}
    </Screen>
  );
}
