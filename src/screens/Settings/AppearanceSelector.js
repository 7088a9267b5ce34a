import Moon from 'lucide-react-native/icons/moon';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import { useTranslation } from 'react-i18next';
import { ChoiceGroup } from '../../components/forms/ChoiceGroup';
import { useAppearance } from '../../context/AppearanceContext';

const MODE_ICONS = { system: Smartphone, light: Sun, dark: Moon };

export function AppearanceSelector() {
  const { t } = useTranslation('settings', { keyPrefix: 'appearance' });
  const { mode, saveMode } = useAppearance();
  const options = Object.entries(MODE_ICONS).map(([value, icon]) => ({
    value,
    icon,
    label: t(value),
  }));
  return <ChoiceGroup label={t('title')} options={options} value={mode} onChange={saveMode} />;
}
