import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { listFees, listFeeTotals } from '../../api/fees';
import { EmptyState } from '../../components/common/EmptyState';
import { PagedList } from '../../components/common/PagedList';
import { QueryFallback } from '../../components/common/QueryFallback';
import { SectionHeading } from '../../components/common/SectionHeading';
import { SegmentedControl } from '../../components/forms/SegmentedControl';
import { useWorkspace } from '../../context/WorkspaceContext';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { usePagedQuery, useWorkspaceQuery } from '../../hooks/workspaceQueries';
import { FeeCard } from './FeeCard';
import { OutstandingSummary } from './OutstandingSummary';

const TABS = ['outstanding', 'settled'];

const renderFee = ({ item }) => <FeeCard fee={item} />;

function OutstandingSummaries({ onSelectPayer }) {
  const { t } = useTranslation('fees');
  const query = useWorkspaceQuery(['feeTotals'], listFeeTotals);
  return (
    <>
      {query.data?.items.map(total => (
        <OutstandingSummary key={total.currency} total={total} onSelectPayer={onSelectPayer} />
      )) ?? <QueryFallback query={query} />}
      <SectionHeading title={t('oldestFirst')} />
    </>
  );
}

export function FeeList() {
  const { t } = useTranslation('fees');
  const [tab, setTab] = useState('outstanding');
  const [payerName, setPayerName] = useState(null);
  const isOutstanding = tab === 'outstanding';
  const query = usePagedQuery('fees', listFees, { isOutstanding, payerName });
  // Pulling refreshes the totals as well as the list.
  const refreshControl = usePullToRefresh(useWorkspace().invalidateWorkspace);

  return (
    <PagedList
      // Remounting returns the list to its top.
      key={payerName}
      query={query}
      renderItem={renderFee}
      refreshControl={refreshControl}
      emptyState={
        <EmptyState
          icon={ReceiptText}
          title={t(`empty.${tab}.title`)}
          hint={t(`empty.${tab}.hint`)}
        />
      }
      header={
        <>
          <SegmentedControl
            options={TABS.map(value => ({ value, label: t(`tabs.${value}`) }))}
            value={tab}
            onChange={setTab}
          />
          {payerName !== null && (
            <SectionHeading
              title={payerName || t('noPayer')}
              linkLabel={t('allPayers')}
              onLinkPress={() => setPayerName(null)}
            />
          )}
          {payerName === null && isOutstanding && query.data?.length > 0 && (
            <OutstandingSummaries onSelectPayer={setPayerName} />
          )}
        </>
      }
    />
  );
}
