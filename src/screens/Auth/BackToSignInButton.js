import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';

export function BackToSignInButton() {
  const { t } = useTranslation('auth');
  const navigation = useNavigation();
  return (
    <Button
      label={t('backToSignIn')}
      icon={ChevronLeft}
      variant="link"
      isCompact
      onPress={() => navigation.popToTop()}
    />
  );
}
