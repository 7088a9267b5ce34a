import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import { countDaysUntil } from '../../utils/dueDates';
import { Badge } from '../common/Badge';

export function DueDateBadge({ dueDate, isDone }) {
  const { t } = useTranslation('actions');
  const dayCount = countDaysUntil(dueDate);
  if (isDone || dayCount > 1) {
    const date = parseISO(dueDate);
    const dateText = format(date, isThisYear(date) ? 'EEE d MMM' : 'd MMM yyyy');
    return <Badge label={t('due.date', { date: dateText })} tone="muted" />;
  }
  if (dayCount < 0) {
    return <Badge label={t('due.overdue', { count: -dayCount })} tone="danger" />;
  }
  return <Badge label={t(dayCount === 0 ? 'due.today' : 'due.tomorrow')} tone="warning" />;
}
