import Archive from 'lucide-react-native/icons/archive';
import Briefcase from 'lucide-react-native/icons/briefcase';
import CreditCard from 'lucide-react-native/icons/credit-card';
import FileText from 'lucide-react-native/icons/file-text';
import House from 'lucide-react-native/icons/house';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { ROUTE_NAMES } from '../../constants/routeNames';
import { useWorkspace } from '../../context/WorkspaceContext';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';

const ROUTE_ICONS = {
  [ROUTE_NAMES.home]: House,
  [ROUTE_NAMES.matters]: Briefcase,
  [ROUTE_NAMES.drafts]: FileText,
  [ROUTE_NAMES.notes]: ListChecks,
  [ROUTE_NAMES.fees]: ReceiptText,
  [ROUTE_NAMES.archive]: Archive,
  [ROUTE_NAMES.templates]: LayoutTemplate,
  [ROUTE_NAMES.members]: Users,
  [ROUTE_NAMES.auditTrail]: ScrollText,
  [ROUTE_NAMES.settings]: Settings,
  [ROUTE_NAMES.subscription]: CreditCard,
};

export function MenuLinks({ state, onOpen }) {
  const { t } = useTranslation('menu');
  const { isOwner } = useWorkspace();
  const currentRouteName = state.routes[state.index].name;
  const routeNames = state.routeNames.filter(name => isOwner || name !== ROUTE_NAMES.members);

  return (
    <RowGroup role="menu">
      {routeNames.map(routeName => (
        <ListRow
          key={routeName}
          role="menuitem"
          aria-label={t(`screens.${routeName}`)}
          aria-selected={routeName === currentRouteName}
          icon={ROUTE_ICONS[routeName]}
          tone={routeName === currentRouteName ? 'accent' : 'muted'}
          title={t(`screens.${routeName}`)}
          description={t(`descriptions.${routeName}`)}
          trailing={null}
          isSelected={routeName === currentRouteName}
          onPress={() => onOpen(routeName)}
        />
      ))}
    </RowGroup>
  );
}
