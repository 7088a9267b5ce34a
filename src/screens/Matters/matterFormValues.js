import isEqual from 'fast-deep-equal';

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

/** Include only the fields that changed, so that a colleague's edit of another field survives. */
export function buildRequestBody(values, initialValues) {
  const body = Object.fromEntries(
    Object.entries(values).filter(([name, value]) => !isEqual(value, initialValues[name])),
  );
  const contacts = body.contacts?.map(contact => ({
    ...contact,
    email: contact.email.trim() || null,
  }));
  return { ...body, contacts };
}
