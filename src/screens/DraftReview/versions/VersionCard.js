import FileText from 'lucide-react-native/icons/file-text';
import History from 'lucide-react-native/icons/history';
import Mic from 'lucide-react-native/icons/mic';
import Pencil from 'lucide-react-native/icons/pencil';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/common/Badge';
import { ListRow } from '../../../components/common/ListRow';
import { RowGroup } from '../../../components/common/RowGroup';
import { formatTimestamp } from '../../../utils/dates';
import { joinDetails } from '../../../utils/joinDetails';

const REASON_ICONS = {
  drafted: FileText,
  edited: Pencil,
  regenerated: RefreshCw,
  appended: Mic,
  restored: History,
};

export function VersionCard({ summary, isCurrent, onPress }) {
  const { t } = useTranslation('review');
  return (
    <RowGroup>
      <ListRow
        icon={REASON_ICONS[summary.reason]}
        title={joinDetails(t('versions.number', summary), t(`versions.reasons.${summary.reason}`))}
        description={joinDetails(
          formatTimestamp(summary.createdAt),
          summary.authorName ?? t('appName'),
        )}
        accessory={isCurrent && <Badge label={t('versions.current')} tone="success" />}
        onPress={onPress}
      />
    </RowGroup>
  );
}
