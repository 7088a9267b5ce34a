import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { ROUTE_NAMES } from '../../constants/routeNames';
import { IconButton } from '../common/IconButton';

export function DraftSearchButton() {
  const { t } = useTranslation('drafts');
  const navigation = useNavigation();
  return (
    <IconButton
      icon={Search}
      label={t('search.title')}
      onPress={() => navigation.navigate(ROUTE_NAMES.search)}
    />
  );
}
