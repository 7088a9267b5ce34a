import { pickChangedValues } from '../../utils/pickChangedValues';

export const TEXT_FIELDS = [
  'title',
  'clientName',
  'reference',
  'solicitorReference',
  'court',
  'recordNumber',
  'folderPath',
];

export const buildEmptyContact = role => ({ role, name: '', firm: '', email: '', address: '' });

/** Without `matter`, gives the values of an empty form. */
export const buildFormValues = matter => ({
  ...Object.fromEntries(TEXT_FIELDS.map(name => [name, matter?.[name] ?? ''])),
  contacts: matter?.contacts.map(contact => ({ ...contact, email: contact.email ?? '' })) ?? [],
});

export function buildRequestBody(values, initialValues) {
  const body = pickChangedValues(values, initialValues);
  const contacts = body.contacts?.map(contact => ({
    ...contact,
    email: contact.email.trim() || null,
  }));
  return { ...body, contacts };
}
