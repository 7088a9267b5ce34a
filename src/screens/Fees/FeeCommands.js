import { useNavigation } from '@react-navigation/native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Eraser from 'lucide-react-native/icons/eraser';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { draftReminder } from '../../api/fees';
import { ErrorBanner } from '../../components/common/ErrorBanner';
import { ListRow } from '../../components/common/ListRow';
import { RowGroup } from '../../components/common/RowGroup';
import { ROUTE_NAMES } from '../../constants/routeNames';
import { useWorkspace } from '../../context/WorkspaceContext';
import { isPositive } from '../../utils/money';
import { useLetterDrafting } from './useLetterDrafting';
import { WriteOffModal } from './WriteOffModal';

export function FeeCommands({ fee }) {
  const { t } = useTranslation('fees');
  const navigation = useNavigation();
  const { canEdit, isOwner } = useWorkspace();
  const reminder = useLetterDrafting(draftReminder, fee.id);
  const [isWriteOffOpen, setIsWriteOffOpen] = useState(false);
  const isOutstanding = isPositive(fee.balance);

  return (
    <>
      <RowGroup>
        <ListRow
          icon={ReceiptText}
          title={t('viewFeeNote')}
          onPress={() => navigation.push(ROUTE_NAMES.draftReview, { draftId: fee.draftId })}
        />
        {canEdit && isOutstanding && (
          <ListRow
            icon={BellRing}
            title={t('draftReminder')}
            disabled={reminder.isPending}
            onPress={reminder.draftLetter}
          />
        )}
        {isOwner && isOutstanding && (
          <ListRow
            icon={Eraser}
            tone="danger"
            title={t('writeOff.title')}
            onPress={() => setIsWriteOffOpen(true)}
          />
        )}
      </RowGroup>
      <ErrorBanner error={reminder.error} />
      {isWriteOffOpen && <WriteOffModal fee={fee} onClose={() => setIsWriteOffOpen(false)} />}
    </>
  );
}
