import Eye from 'lucide-react-native/icons/eye';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useTranslation } from 'react-i18next';
import { ChoiceGroup } from '../../components/forms/ChoiceGroup';

const ROLE_ICONS = { clerk: PenLine, viewer: Eye };

/** Bound to the field "role" of `form`. */
export function RoleSelector({ form }) {
  const { t } = useTranslation('members');
  const options = Object.entries(ROLE_ICONS).map(([value, icon]) => ({
    value,
    icon,
    label: t(`roles.${value}`),
    description: t(`roleDescriptions.${value}`),
  }));
  return (
    <ChoiceGroup
      label={t('role')}
      options={options}
      value={form.watch('role')}
      onChange={role => form.setValue('role', role, { shouldDirty: true })}
    />
  );
}
