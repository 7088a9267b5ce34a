import { useNavigation } from '@react-navigation/native';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Landmark from 'lucide-react-native/icons/landmark';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/common/ListRow';
import { RowGroup } from '../../components/common/RowGroup';
import { ACCOUNT_ROUTE_NAMES, ROUTE_NAMES } from '../../constants/routeNames';

const LINKS = [
  { name: 'matters', icon: Briefcase, routeName: ROUTE_NAMES.matters },
  {
    name: 'fees',
    icon: ReceiptText,
    routeName: ROUTE_NAMES.accountSettings,
    params: { screen: ACCOUNT_ROUTE_NAMES.feeSettings },
  },
  {
    name: 'letterhead',
    icon: Landmark,
    routeName: ROUTE_NAMES.accountSettings,
    params: { screen: ACCOUNT_ROUTE_NAMES.practiceSettings },
  },
];

/** Leads a new owner to the settings that complete their first drafts. */
export function SetupLinks() {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  return (
    <RowGroup label={t('setup.title')}>
      {LINKS.map(({ name, icon, routeName, params }) => (
        <ListRow
          key={name}
          icon={icon}
          title={t(`setup.${name}.title`)}
          description={t(`setup.${name}.description`)}
          onPress={() => navigation.navigate(routeName, params)}
        />
      ))}
    </RowGroup>
  );
}
