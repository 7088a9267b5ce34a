import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar } from '../../components/common/Avatar';
import { Touchable } from '../../components/common/Touchable';
import { ROUTE_NAMES } from '../../constants/routeNames';
import { useWorkspace } from '../../context/WorkspaceContext';
import { SPACING } from '../../theme/tokens';

export function ProfileButton() {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const { displayName } = useWorkspace().workspace.membership;
  return (
    <Touchable
      aria-label={t('openProfile')}
      style={styles.button}
      onPress={() => navigation.navigate(ROUTE_NAMES.settings)}
    >
      <Avatar name={displayName} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', marginRight: SPACING.xs },
});
