import { parseFigures } from './feeArithmetic';

const RECIPIENT_PATH_PATTERN = /^body\.(recipients|copyRecipients)\.\d+\.\w+$/;

const trimFields = record =>
  Object.fromEntries(
    Object.entries(record).map(([name, value]) => [
      name,
      typeof value === 'string' ? value.trim() : value,
    ]),
  );

const normalizeLines = lines => lines.map(line => line.trim()).filter(Boolean);

const hasAnyValue = record => Object.values(trimFields(record)).some(Boolean);

const normalizeRecipients = recipients =>
  recipients
    .map(trimFields)
    .filter(hasAnyValue)
    .map(recipient => ({ ...recipient, email: recipient.email?.toLowerCase() || null }));

const normalizeBody = body => ({
  ...trimFields(body),
  markings: normalizeLines(body.markings),
  recipients: normalizeRecipients(body.recipients),
  copyRecipients: normalizeRecipients(body.copyRecipients),
  blocks: body.blocks.map(trimFields).filter(block => block.text || block.label),
  enclosures: normalizeLines(body.enclosures),
});

// The server computes `net`.
const normalizeFeeLine = line => ({ ...trimFields(line), ...parseFigures(line), net: undefined });

/** Return the PATCH body that turns the `base` snapshot into `content`. Blank parts are dropped. */
export function buildDraftUpdate(base, content) {
  const openFlagIds = new Set(content.reviewFlags.map(flag => flag.id));
  return {
    version: base.version,
    body: normalizeBody(content.body),
    feeLines: base.type === 'fee_note' ? content.feeLines.map(normalizeFeeLine) : undefined,
    resolvedFlagIds: base.content.reviewFlags
      .map(flag => flag.id)
      .filter(id => !openFlagIds.has(id)),
  };
}

/** Return `{ itemId, fieldName, message }` for the first recipient in `fieldErrors`, or null. */
export function findRecipientError(content, fieldErrors = {}) {
  const path = Object.keys(fieldErrors).find(key => RECIPIENT_PATH_PATTERN.test(key));
  if (!path) {
    return null;
  }
  // The server's index counts only the recipients that were sent.
  const [, listName, sentIndex, fieldName] = path.split('.');
  const recipients = content.body[listName];
  const index = recipients.indexOf(recipients.filter(hasAnyValue)[sentIndex]);
  return { itemId: `${listName}.${index}`, fieldName, message: fieldErrors[path] };
}
