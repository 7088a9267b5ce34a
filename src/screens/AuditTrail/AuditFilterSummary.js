import ListFilter from 'lucide-react-native/icons/list-filter';
import { useTranslation } from 'react-i18next';
import { Banner, BannerButton } from '../../components/common/Banner';
import { formatShortDate } from '../../utils/dates';
import { joinDetails } from '../../utils/joinDetails';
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
    <Banner icon={ListFilter} title={joinDetails(...parts)}>
      <BannerButton label={t('filter.clear')} onPress={onClear} />
    </Banner>
  );
}
