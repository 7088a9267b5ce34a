import Trash from 'lucide-react-native/icons/trash';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/common/Card';
import { IconButton } from '../../components/common/IconButton';
import { ThemedText } from '../../components/common/ThemedText';
import { ChipGroup } from '../../components/forms/ChipGroup';
import { FieldFrame } from '../../components/forms/FieldFrame';
import { FormTextField } from '../../components/forms/FormTextField';
import { Row } from '../../components/layout/Flex';

const CONTACT_ROLES = [
  'solicitor',
  'client',
  'opposing_solicitor',
  'opposing_counsel',
  'expert',
  'other',
];

export function ContactFields({ form, index, onRemove }) {
  const { t } = useTranslation('matters');
  const { field: roleField } = useController({
    control: form.control,
    name: `contacts.${index}.role`,
  });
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
      <FieldFrame label={t('contacts.role')}>
        <ChipGroup
          wrap
          label={t('contacts.role')}
          options={CONTACT_ROLES.map(value => ({ value, label: t(`contactRoles.${value}`) }))}
          value={roleField.value}
          onChange={roleField.onChange}
        />
      </FieldFrame>
      <FormTextField {...getFieldProps('firm')} />
      <FormTextField {...getFieldProps('email')} inputMode="email" autoCapitalize="none" />
      <FormTextField {...getFieldProps('address')} multiline />
    </Card>
  );
}
