import { Switch } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import { ListRow } from '../common/ListRow';

export function SwitchRow({ title, value, onChange, disabled, ...props }) {
  const { colors } = useAppearance();
  return (
    <ListRow
      title={title}
      trailing={
        <Switch
          accessibilityLabel={title}
          value={value}
          onValueChange={onChange}
          disabled={disabled}
          trackColor={{ false: colors.inputBorder, true: colors.accent }}
          thumbColor={colors.onBrandPanel}
        />
      }
      {...props}
    />
  );
}
