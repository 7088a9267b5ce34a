import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { Row } from '../../components/layout/Flex';
import { ROUTE_NAMES } from '../../constants/routeNames';
import { useSignOut } from '../../hooks/useSignOut';

export function AccountExitButtons() {
  const { t } = useTranslation('auth');
  const navigation = useNavigation();
  const { signOut, isSigningOut } = useSignOut();
  return (
    <Row wrap justify="space-around">
      <Button
        label={t('menu:signOut')}
        variant="link"
        isCompact
        isLoading={isSigningOut}
        onPress={signOut}
      />
      <Button
        label={t('onboarding.deleteAccount')}
        variant="dangerLink"
        isCompact
        onPress={() => navigation.navigate(ROUTE_NAMES.deleteAccount)}
      />
    </Row>
  );
}
