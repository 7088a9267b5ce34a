import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/common/Card';
import { IconButton } from '../../components/common/IconButton';
import { ThemedText } from '../../components/common/ThemedText';
import { ChipField } from '../../components/forms/ChipField';
import { FormField } from '../../components/forms/FormField';
import { FormTextField } from '../../components/forms/FormTextField';
import { Row } from '../../components/layout/Flex';
import { CONTACT_ROLES } from '../../constants/contacts';

export function ContactFields({ form, index, onRemove }) {
  const { t } = useTranslation('matters');

  const getFieldProps = name => ({
    form,
    name: `contacts.${index}.${name}`,
    label: t(`contacts.${name}`),
    autoCapitalize: 'words',
    autoCorrect: false,
  });

  return (
    <Card>
      <Row justify="space-between">
        <ThemedText variant="overline" color="accent">
          {t('contacts.numbered', { number: index + 1 })}
        </ThemedText>
        <IconButton
          icon={Trash}
          label={t('contacts.remove', { number: index + 1 })}
          color="danger"
          size="md"
          onPress={onRemove}
        />
      </Row>
      <FormTextField {...getFieldProps('name')} />
      <FormField
        component={ChipField}
        form={form}
        name={`contacts.${index}.role`}
        label={t('contacts.role')}
        options={CONTACT_ROLES.map(value => ({ value, label: t(`contactRoles.${value}`) }))}
      />
      <FormTextField {...getFieldProps('firm')} />
      <FormTextField {...getFieldProps('email')} inputMode="email" autoCapitalize="none" />
      <FormTextField {...getFieldProps('address')} multiline />
    </Card>
  );
}
