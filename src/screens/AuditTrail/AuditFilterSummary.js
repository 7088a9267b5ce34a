import ListFilter from 'lucide-react-native/icons/list-filter';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { formatShortDate } from '../../utils/dates';
import { describeAction } from './auditActions';

export function AuditFilterSummary({ filter: { actor, action, fromDate, toDate }, onClear }) {
  const { t } = useTranslation('audit');
  const parts = [
    actor?.displayName,
    action && describeAction(t, action),
    fromDate && t('filter.fromSummary', { date: formatShortDate(fromDate) }),
    toDate && t('filter.toSummary', { date: formatShortDate(toDate) }),
  ];
  return (
    <Banner icon={ListFilter} title={parts.filter(Boolean).join(' · ')}>
      <Button label={t('filter.clear')} variant="neutral" isCompact onPress={onClear} />
    </Banner>
  );
}
