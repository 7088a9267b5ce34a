import Eye from 'lucide-react-native/icons/eye';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useTranslation } from 'react-i18next';
import { ChoiceGroup } from '../../components/forms/ChoiceGroup';
import { FormField } from '../../components/forms/FormField';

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
    <FormField
      component={ChoiceGroup}
      form={form}
      name="role"
      label={t('role')}
      options={options}
    />
  );
}
