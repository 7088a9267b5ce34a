export const RECIPIENT_FIELDS = ['recipients', 'cc'];

// A name may hold commas, as in: "Keane, Orla" <orla@example.com>
const NAMED_ADDRESS_PATTERN = /(?:^|[\s,;])(?:"[^"]*"\s*|[^<>@;]*)<([^<>]*)>/g;

/** Split addresses as they are typed, or pasted from a mail app. The server validates each one. */
export function parseAddresses(text) {
  return text
    .replace(NAMED_ADDRESS_PATTERN, ' $1')
    .split(/[\s,;]+/)
    .map(address => address.toLowerCase().replace(/^mailto:|\.$/g, ''))
    .filter(Boolean);
}

/** Each of `contactFields` is the field that the contact at the same index is in, or null. */
export function buildRecipientValues(defaults) {
  const contactAddresses = defaults.contacts.map(contact => contact.email);
  const formatTypedAddresses = field =>
    defaults[field].filter(address => !contactAddresses.includes(address)).join(', ');
  return {
    contactFields: contactAddresses.map(
      address => RECIPIENT_FIELDS.find(field => defaults[field].includes(address)) ?? null,
    ),
    recipients: formatTypedAddresses('recipients'),
    cc: formatTypedAddresses('cc'),
  };
}

/** Return the addresses of `field`: the chosen contacts, then the typed ones. */
export function listAddresses(values, contacts, field) {
  const chosenContacts = contacts.filter((_, index) => values.contactFields[index] === field);
  return [...chosenContacts.map(contact => contact.email), ...parseAddresses(values[field])];
}

/** The server reports an address by its index, as in "cc.1". The form has one input for each list. */
export function nameInvalidAddresses(fieldErrors, target) {
  return Object.fromEntries(
    Object.entries(fieldErrors).map(([path, message]) => {
      const [field, index] = path.split('.');
      const address = target[field]?.[index];
      return [field, address ? `“${address}”: ${message}` : message];
    }),
  );
}
