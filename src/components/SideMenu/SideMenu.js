import LogOut from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ACCOUNT_ROUTE_NAMES, ROUTE_NAMES } from '../../constants/routeNames';
import { useServices } from '../../context/ServicesContext';
import { createStyleHook } from '../../hooks/createStyleHook';
import { useSignOut } from '../../hooks/useSignOut';
import { SPACING } from '../../theme/tokens';
import { Button } from '../common/Button';
import { ThemedText } from '../common/ThemedText';
import { MenuHeader } from './MenuHeader';
import { MenuLinks } from './MenuLinks';
import { WorkspaceSwitcher } from './WorkspaceSwitcher';

export function SideMenu({ state, navigation }) {
  const { t } = useTranslation('menu');
  const { deviceInfo } = useServices();
  const { signOut, isSigningOut } = useSignOut();
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  function openRoute(routeName, params) {
    // Navigating closes the drawer only when it leads to another drawer screen.
    navigation.closeDrawer();
    navigation.navigate(routeName, params);
  }

  return (
    <View style={[styles.menu, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <MenuHeader onClose={() => navigation.closeDrawer()} />
      <ScrollView
        style={styles.scroller}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
      >
        <WorkspaceSwitcher
          onStartPractice={() =>
            openRoute(ROUTE_NAMES.accountSettings, { screen: ACCOUNT_ROUTE_NAMES.newPractice })
          }
        />
        <MenuLinks state={state} onOpen={openRoute} />
        <ThemedText variant="caption" color="muted" align="center">
          {t('version', { version: deviceInfo.appVersion })}
        </ThemedText>
      </ScrollView>
      <Button
        label={t('signOut')}
        icon={LogOut}
        variant="danger"
        isLoading={isSigningOut}
        style={styles.signOutButton}
        onPress={signOut}
      />
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  menu: { flex: 1 },
  scroller: {
    borderTopWidth: StyleSheet.hairlineWidth,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  },
  content: { gap: SPACING.md, padding: SPACING.md },
  signOutButton: { margin: SPACING.md },
}));
