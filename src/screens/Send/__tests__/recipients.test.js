import { parseAddresses } from '../recipients';

test.each([
  'orla@keane.example, niamh@example.com',
  ' Orla@Keane.example ;niamh@example.com; ',
  'orla@keane.example\nniamh@example.com.',
  'mailto:orla@keane.example niamh@example.com',
  'Orla Keane <orla@keane.example>, Niamh Byrne <niamh@example.com>',
  '"Keane, Orla" <orla@keane.example>; Byrne, Niamh <niamh@example.com>',
  'orla@keane.example, Niamh Ní Bhroin <niamh@example.com>',
])('%j holds two addresses', text => {
  expect(parseAddresses(text)).toEqual(['orla@keane.example', 'niamh@example.com']);
});

test('a word that is not an address is kept, so that the server can name it', () => {
  expect(parseAddresses('orla, niamh@example.com')).toEqual(['orla', 'niamh@example.com']);
});
