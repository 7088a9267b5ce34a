import { createDrawerNavigator } from '@react-navigation/drawer';
import { SideMenu } from '../components/SideMenu/SideMenu';
import { ROUTE_NAMES } from '../constants/routeNames';
import { renderScreenLayout } from '../context/ScreenFocusContext';
import { createStyleHook } from '../hooks/createStyleHook';
import ArchiveScreen from '../screens/Archive/ArchiveScreen';
import AuditTrailScreen from '../screens/AuditTrail/AuditTrailScreen';
import DraftListScreen from '../screens/Drafts/DraftListScreen';
import FeesScreen from '../screens/Fees/FeesScreen';
import PracticeHomeScreen from '../screens/Home/PracticeHomeScreen';
import MatterListScreen from '../screens/Matters/MatterListScreen';
import MembersScreen from '../screens/Members/MembersScreen';
import NotesScreen from '../screens/Notes/NotesScreen';
import SettingsMenuScreen from '../screens/Settings/SettingsMenuScreen';
import SubscriptionScreen from '../screens/Subscription/SubscriptionScreen';
import TemplateListScreen from '../screens/Templates/TemplateListScreen';
import { RADII } from '../theme/tokens';

const Drawer = createDrawerNavigator();

const renderSideMenu = props => <SideMenu {...props} />;

export function WorkspaceDrawer() {
  const styles = useStyles();
  return (
    <Drawer.Navigator
      drawerContent={renderSideMenu}
      screenLayout={renderScreenLayout}
      screenOptions={{ headerShown: false, drawerType: 'front', drawerStyle: styles.drawer }}
    >
      <Drawer.Screen name={ROUTE_NAMES.home} component={PracticeHomeScreen} />
      <Drawer.Screen name={ROUTE_NAMES.matters} component={MatterListScreen} />
      <Drawer.Screen name={ROUTE_NAMES.drafts} component={DraftListScreen} />
      <Drawer.Screen name={ROUTE_NAMES.notes} component={NotesScreen} />
      <Drawer.Screen name={ROUTE_NAMES.fees} component={FeesScreen} />
      <Drawer.Screen name={ROUTE_NAMES.archive} component={ArchiveScreen} />
      <Drawer.Screen name={ROUTE_NAMES.templates} component={TemplateListScreen} />
      <Drawer.Screen name={ROUTE_NAMES.members} component={MembersScreen} />
      <Drawer.Screen name={ROUTE_NAMES.auditTrail} component={AuditTrailScreen} />
      <Drawer.Screen name={ROUTE_NAMES.settings} component={SettingsMenuScreen} />
      <Drawer.Screen name={ROUTE_NAMES.subscription} component={SubscriptionScreen} />
    </Drawer.Navigator>
  );
}

const useStyles = createStyleHook(colors => ({
  drawer: {
    width: 300,
    overflow: 'hidden',
    borderTopRightRadius: RADII.panel,
    borderBottomRightRadius: RADII.panel,
    backgroundColor: colors.drawer,
  },
}));
