import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RowGroup } from '../../components/common/RowGroup';
import { FormTextField } from '../../components/forms/FormTextField';
import { Column } from '../../components/layout/Flex';
import { SPACING } from '../../theme/tokens';
import { ContactRow } from './ContactRow';
import { RECIPIENT_FIELDS } from './recipients';

export function RecipientsSection({ form, contacts }) {
  const { t } = useTranslation('send');
  const contactFields = useController({ control: form.control, name: 'contactFields' }).field;
  const labelGroup = contacts.length > 0 ? 'otherFields' : 'fields';

  function selectField(contactIndex, selectedField) {
    contactFields.onChange(
      contactFields.value.map((field, index) => (index === contactIndex ? selectedField : field)),
    );
    form.clearErrors('recipients');
  }

  return (
    <RowGroup label={t('recipients.title')}>
      {contacts.map((contact, index) => (
        <ContactRow
          key={index}
          contact={contact}
          selectedField={contactFields.value[index]}
          onChange={field => selectField(index, field)}
        />
      ))}
      <Column style={styles.fields}>
        {RECIPIENT_FIELDS.map(field => (
          <FormTextField
            key={field}
            form={form}
            name={field}
            label={t(`recipients.${labelGroup}.${field}`)}
            placeholder={t('recipients.placeholder')}
            inputMode="email"
            autoCapitalize="none"
            autoCorrect={false}
          />
        ))}
      </Column>
    </RowGroup>
  );
}

const styles = StyleSheet.create({ fields: { padding: SPACING.md } });
