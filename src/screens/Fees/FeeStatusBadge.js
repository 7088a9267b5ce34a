import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/common/Badge';

const STATUS_TONES = {
  unpaid: 'warning',
  part_paid: 'accent',
  paid: 'success',
  written_off: 'muted',
  cancelled: 'muted',
};

export function FeeStatusBadge({ status }) {
  const { t } = useTranslation('fees');
  return <Badge label={t(`statuses.${status}`)} tone={STATUS_TONES[status]} />;
}
