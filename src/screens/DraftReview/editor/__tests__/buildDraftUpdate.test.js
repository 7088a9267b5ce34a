import { findRecipientError } from '../buildDraftUpdate';
import { EMPTY_RECIPIENT } from '../contentEdits';

test('a recipient error skips the blank recipients that were not sent', () => {
  const copyRecipients = [EMPTY_RECIPIENT, { ...EMPTY_RECIPIENT, email: 'orla@' }];

  const error = findRecipientError(
    { body: { copyRecipients } },
    { 'body.copyRecipients.0.email': 'Invalid.' },
  );

  expect(error).toEqual({ itemId: 'copyRecipients.1', fieldName: 'email', message: 'Invalid.' });
});
