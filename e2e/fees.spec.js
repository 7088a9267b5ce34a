const { randomUUID } = require('node:crypto');
const { readFile } = require('node:fs/promises');
const { expect, test } = require('@playwright/test');
const { signUpOwner } = require('./support/accounts');
const { getButton, getVisibleText, openApp, openMenuItem } = require('./support/app');

const openFeeNote = page => page.getByRole('button', { name: /^Byrne.*Unpaid/ }).click();

/** Issue a fee note for 4,950.00 plus VAT. */
async function issueFeeNote(owner) {
  const { id: matterId } = await owner.createMatter();
  const draft = await owner.createDraft('Brief fee 4950 euro.', { matterId, hintType: 'fee_note' });
  await owner.callApi('POST', `drafts/${draft.id}/dispatches`, {
    id: randomUUID(),
    version: draft.version,
    channel: 'pdf',
    recipients: [],
    acknowledgeWarnings: true,
  });
}

test.beforeEach(async ({ page }) => {
  const owner = await signUpOwner();
  await owner.callApi('PATCH', '', { vatNumber: 'IE1234567T' });
  await issueFeeNote(owner);
  await openApp(page, owner);
  await openMenuItem(page, 'Fees');
});

test('a payment less withholding tax pays the fee in full and gets a VAT receipt', async ({
  page,
}) => {
  await openFeeNote(page);
  await getButton(page, 'Record payment').click();
  await page.getByRole('switch', { name: 'Withholding tax deducted' }).click();
  await getButton(page, 'Save payment').click();

  await expect(getVisibleText(page, 'Paid in full')).toBeVisible();
  await expect(getVisibleText(page, '€5,098.50 received')).toBeVisible();
  await expect(getVisibleText(page, '€990.00 tax withheld')).toBeVisible();
  await getButton(page, 'Draft VAT receipt').click();
  await expect(getVisibleText(page, '€1,138.50').first()).toBeVisible();
  await expect(getButton(page, 'Send')).toBeVisible();
});

test('a part payment reduces what the solicitor owes', async ({ page }) => {
  await openFeeNote(page);
  await getButton(page, 'Record payment').click();
  await page.getByLabel('Amount received').fill('€1,088.50');
  await getButton(page, 'Save payment').click();
  await getButton(page, 'Back').click();

  await expect(page.getByRole('button', { name: /^Keane & Co/ })).toContainText('€5,000.00');
});

test('undoing a write-off makes the fee outstanding again', async ({ page }) => {
  await openFeeNote(page);
  await getButton(page, 'Write off').click();
  await getButton(page, 'Write off this amount').click();
  await getButton(page, 'Undo').click();
  await getButton(page, 'Undo entry').click();

  await expect(getVisibleText(page, 'Unpaid')).toBeVisible();
});

test('one tap drafts a reminder for the outstanding sum', async ({ page }) => {
  await openFeeNote(page);
  await getButton(page, 'Draft reminder').click();

  await expect(getVisibleText(page, '€6,088.50 remains outstanding').first()).toBeVisible();
});

test('the owner shares the fee notes as CSV', async ({ page }) => {
  const downloadPromise = page.waitForEvent('download');
  await getButton(page, 'Export CSV').click();
  await getButton(page, 'Fee notes').click();

  const csvText = await readFile(await (await downloadPromise).path(), 'utf8');
  expect(csvText).toContain('Unpaid,EUR,4950.00,1138.50,6088.50');
});
