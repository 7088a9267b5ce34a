const { readFile } = require('node:fs/promises');
const { expect, test } = require('@playwright/test');
const { addMember, signUpOwner } = require('./support/accounts');
const { getButton, getTextbox, getVisibleText, openApp, openMenuItem } = require('./support/app');
const { readDocumentText } = require('./support/documents');
const { listEmails, waitForEmail } = require('./support/mailbox');

const FORMAT_TABS = { pdf: 'PDF', docx: 'Word' };
const LETTER_DICTATION = 'Letter to Orla Keane. I enclose the replies to particulars.';

async function setUpDraft(dictation, hintType) {
  const owner = await signUpOwner();
  const matter = await owner.createMatter();
  const draft = await owner.createDraft(dictation, { matterId: matter.id, hintType });
  return { owner, draft, solicitorAddress: matter.contacts[0].email };
}

const openDraft = (page, draft) => page.getByRole('button', { name: draft.title }).click();

async function openSendScreen(page) {
  await getButton(page, 'Send').click();
  await expect(page.getByRole('checkbox', { name: 'Send to Orla Keane' })).toBeChecked();
}

const expectSentResult = page =>
  expect(getVisibleText(page, 'Sent', { exact: true })).toBeVisible();

/** The preview's share sheet is a browser download. */
async function shareAndReadText(page, format) {
  await page.getByRole('tab', { name: FORMAT_TABS[format] }).click();
  const pendingDownload = page.waitForEvent('download');
  await getButton(page, 'Share').click();
  const download = await pendingDownload;
  return readDocumentText(await readFile(await download.path()), format);
}

test('a letter arrives once by SMTP with its PDF, even after a double tap', async ({ page }) => {
  const { owner, draft, solicitorAddress } = await setUpDraft(LETTER_DICTATION, 'letter');
  await openApp(page, owner);
  await openDraft(page, draft);
  await openSendScreen(page);

  await getButton(page, 'Send').evaluate(button => [button.click(), button.click()]);

  await expectSentResult(page);
  const emails = await listEmails(solicitorAddress);
  expect(emails).toHaveLength(1);
  const [attachment] = emails[0].attachments;
  expect(attachment.filename).toBe(`${draft.fileName}.pdf`);
  expect(readDocumentText(attachment.content, 'pdf')).toContain(
    'I enclose the replies to particulars.',
  );
});

test('sending the same letter again warns that it has already gone', async ({ page }) => {
  const { owner, draft, solicitorAddress } = await setUpDraft(LETTER_DICTATION, 'letter');
  await openApp(page, owner);
  await openDraft(page, draft);
  await openSendScreen(page);
  await getButton(page, 'Send').click();
  await expectSentResult(page);
  await getButton(page, 'Done').click();
  await expect(getVisibleText(page, /^Sent · /)).toBeVisible();
  await openSendScreen(page);

  await getButton(page, 'Send').click();

  await expect(getVisibleText(page, `has already sent this to ${solicitorAddress}`)).toBeVisible();
  expect(await listEmails(solicitorAddress)).toHaveLength(1);
});

test('a colleague’s edit that no live event announced is shown before it can be sent', async ({
  page,
}) => {
  const { owner, draft } = await setUpDraft(LETTER_DICTATION, 'letter');
  await page.routeWebSocket(/\/events$/, socket => socket.close());
  await openApp(page, owner);
  await openDraft(page, draft);
  await expect(getTextbox(page, 'Closing')).toBeVisible();
  const body = { ...draft.body, closing: 'Le meas,' };
  await owner.callApi('PATCH', `drafts/${draft.id}`, { version: draft.version, body });

  await getButton(page, 'Send').click();
  await getButton(page, 'Back to the draft').click();

  await expect(getTextbox(page, 'Closing')).toHaveValue('Le meas,');
  await openSendScreen(page);
});

test('acceptance check 6: a clerk’s email has the clerk’s sign-off and audit entry', async ({
  page,
}) => {
  const { owner, draft, solicitorAddress } = await setUpDraft(
    'Email to Orla Keane. The motion was adjourned.',
    'email',
  );
  const clerk = await addMember(owner, 'clerk', 'Declan Moore');
  await clerk.callApi('PATCH', 'members/me', { signOff: 'Le meas' });
  await openApp(page, clerk);
  await openDraft(page, draft);
  await openSendScreen(page);

  await getButton(page, 'Send').click();

  await expectSentResult(page);
  const email = await waitForEmail(solicitorAddress);
  expect(email.text).toMatch(/The motion was adjourned\.\s+Le meas\s+Declan Moore\s*$/);
  expect(email.replyTo[0].address).toBe(clerk.email);
  await page.reload();
  await openMenuItem(page, 'Audit trail');
  await expect(
    getVisibleText(page, /Sent a document\s*Email to Orla Keane\s*Declan Moore/),
  ).toBeVisible();
});

test('acceptance check 9: the footer survives regenerating and editing a letter', async ({
  page,
}) => {
  const footerText = 'Regulated by the Legal Services Regulatory Authority';
  const { owner, draft } = await setUpDraft(LETTER_DICTATION, 'letter');
  await openApp(page, owner);
  await openMenuItem(page, 'Templates');
  await page.getByRole('button', { name: /^Letter Times/ }).click();
  await page.getByLabel('Footer').fill(footerText);
  await getButton(page, 'Save').click();
  await expect(getVisibleText(page, 'Template saved')).toBeVisible();
  await page.reload();
  await openDraft(page, draft);

  await getButton(page, 'More actions').click();
  await page.getByRole('button', { name: /^Regenerate/ }).click();
  const pendingRegeneration = page.waitForResponse(async response => {
    const body = response.url().endsWith(draft.id) && (await response.json());
    return body.version > draft.version && body.status === 'ready';
  });
  await getButton(page, 'Regenerate').click();
  await pendingRegeneration;
  await page.getByRole('textbox', { name: 'Paragraph 1' }).fill('The replies will follow.');
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Saved')).toBeVisible();
  await openSendScreen(page);
  const pdfText = await shareAndReadText(page, 'pdf');
  await getButton(page, 'I did not send it').click();
  await getButton(page, 'Change the details').click();
  const wordText = await shareAndReadText(page, 'docx');

  for (const text of [pdfText, wordText]) {
    expect(text).toContain('The replies will follow.');
    expect(text).toContain(footerText);
  }
});

test('sending a fee note warns about the VAT number, then issues it', async ({ page }) => {
  const { owner, draft, solicitorAddress } = await setUpDraft('Brief fee €1,500.', 'fee_note');
  await openApp(page, owner);
  await openDraft(page, draft);
  await openSendScreen(page);

  await getButton(page, 'Send').click();
  await expect(getVisibleText(page, /does not show counsel’s VAT number/)).toBeVisible();
  await getButton(page, 'Issue and send').click();

  await expectSentResult(page);
  const [attachment] = (await waitForEmail(solicitorAddress)).attachments;
  const text = readDocumentText(attachment.content, 'pdf');
  expect(text).toMatch(/Number: FN-0001.*Total due €1,845\.00/);
  await getButton(page, 'Done').click();
  await expect(getVisibleText(page, /Issued as FN-0001/)).toBeVisible();
  await expect(getButton(page, 'Open the PDF')).toBeVisible();
});
