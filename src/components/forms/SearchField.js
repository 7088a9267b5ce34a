import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../common/IconButton';
import { TextField } from './TextField';

const MAX_QUERY_LENGTH = 200;

export function SearchField({ label, value, onChangeText, ...props }) {
  const { t } = useTranslation();
  return (
    <TextField
      aria-label={label}
      placeholder={label}
      icon={Search}
      value={value}
      onChangeText={onChangeText}
      maxLength={MAX_QUERY_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        value ? (
          <IconButton
            icon={X}
            label={t('clearSearch')}
            size="md"
            color="muted"
            onPress={() => onChangeText('')}
          />
        ) : null
      }
      {...props}
    />
  );
}
