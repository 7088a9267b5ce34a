import { useNavigation } from '@react-navigation/native';
import BookA from 'lucide-react-native/icons/book-a';
import Download from 'lucide-react-native/icons/download';
import Landmark from 'lucide-react-native/icons/landmark';
import Lock from 'lucide-react-native/icons/lock';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { ReminderSwitchRow } from '../../components/actions/ReminderSwitchRow';
import { ListRow } from '../../components/common/ListRow';
import { RowGroup } from '../../components/common/RowGroup';
import { ACCOUNT_ROUTE_NAMES, ROUTE_NAMES } from '../../constants/routeNames';
import { useWorkspace } from '../../context/WorkspaceContext';
import { AnalyticsSwitchRow } from './AnalyticsSwitchRow';

/** Opens `routeName`, or else `screen` of AccountSettingsStack. */
function SettingsLink({ textKey, routeName = ROUTE_NAMES.accountSettings, screen, ...props }) {
  const { t } = useTranslation('settings', { keyPrefix: textKey });
  const navigation = useNavigation();
  return (
    <ListRow
      title={t('title')}
      description={t('description')}
      onPress={() => navigation.navigate(routeName, screen && { screen })}
      {...props}
    />
  );
}

export function PersonalGroup() {
  const { t } = useTranslation('settings');
  return (
    <RowGroup label={t('groups.personal')}>
      <SettingsLink
        icon={UserRound}
        textKey="profile"
        screen={ACCOUNT_ROUTE_NAMES.signOffSettings}
      />
      <SettingsLink icon={Lock} textKey="password" screen={ACCOUNT_ROUTE_NAMES.passwordSettings} />
      <ReminderSwitchRow />
    </RowGroup>
  );
}

export function PracticeGroup() {
  const { t } = useTranslation('settings');
  const { isOwner } = useWorkspace();
  return (
    <RowGroup label={t('groups.practice')}>
      {isOwner && (
        <SettingsLink
          icon={Landmark}
          textKey="practice"
          screen={ACCOUNT_ROUTE_NAMES.practiceSettings}
        />
      )}
      {isOwner && (
        <SettingsLink icon={ReceiptText} textKey="fees" screen={ACCOUNT_ROUTE_NAMES.feeSettings} />
      )}
      <SettingsLink icon={BookA} textKey="vocabulary" routeName={ROUTE_NAMES.vocabulary} />
    </RowGroup>
  );
}

export function PrivacyGroup() {
  const { t } = useTranslation('settings');
  const { isOwner } = useWorkspace();
  return (
    <RowGroup label={t('groups.privacy')}>
      <AnalyticsSwitchRow />
      {isOwner && (
        <SettingsLink icon={Download} textKey="export" routeName={ROUTE_NAMES.dataExport} />
      )}
      <SettingsLink
        icon={Trash}
        tone="danger"
        textKey="deleteAccount"
        routeName={ROUTE_NAMES.deleteAccount}
      />
    </RowGroup>
  );
}
