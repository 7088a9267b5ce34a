import UserPlus from 'lucide-react-native/icons/user-plus';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { GroupLabel } from '../../components/common/GroupLabel';
import { ThemedText } from '../../components/common/ThemedText';
import { Column } from '../../components/layout/Flex';
import { ContactFields } from './ContactFields';
import { buildEmptyContact } from './matterFormValues';

export function ContactListFields({ form }) {
  const { t } = useTranslation('matters');
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'contacts' });

  function addContact() {
    const role = fields.length === 0 ? 'solicitor' : 'other';
    append(buildEmptyContact(role), { focusName: `contacts.${fields.length}.name` });
  }

  return (
    <Column>
      <GroupLabel>{t('contacts.heading')}</GroupLabel>
      {fields.length === 0 && (
        <ThemedText variant="small" color="muted">
          {t('contacts.hint')}
        </ThemedText>
      )}
      {fields.map((field, index) => (
        <ContactFields key={field.id} form={form} index={index} onRemove={() => remove(index)} />
      ))}
      <Button label={t('contacts.add')} icon={UserPlus} variant="outline" onPress={addContact} />
    </Column>
  );
}
