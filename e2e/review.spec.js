const { expect, test } = require('@playwright/test');
const { addMember, signUpOwner } = require('./support/accounts');
const {
  getButton,
  getButtonByPrefix,
  getTextbox,
  getVisibleText,
  openApp,
  openMenuItem,
} = require('./support/app');

const LETTER =
  'Letter to Orla Keane in Byrne. I met Mr Kehoe at the courthouse. New paragraph. He will swear the affidavit.';
const FEE_NOTE = 'Fee note in Byrne. Consultation, two and a half hours at two hundred an hour.';

async function createPractice() {
  const owner = await signUpOwner();
  await owner.createMatter();
  return owner;
}

/** Draft `text` in a new practice and open the draft from Home. */
async function openNewDraft(page, text) {
  const owner = await createPractice();
  const draft = await owner.createDraft(text);
  await openApp(page, owner);
  await getButtonByPrefix(page, draft.title).click();
  return { owner, draft, fetchDraft: () => owner.callApi('GET', `drafts/${draft.id}`) };
}

async function saveDraft(page) {
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Saved')).toBeVisible();
}

async function selectAction(page, name) {
  await getButton(page, 'More actions').click();
  await getButton(page, name).click();
}

test('acceptance check 4: a fee note charges VAT only on the lines marked for it', async ({
  page,
}) => {
  await page.setViewportSize({ width: 360, height: 640 });
  const { fetchDraft } = await openNewDraft(page, FEE_NOTE);

  await getButton(page, 'Add fee line').click();
  await getTextbox(page, 'Work done').fill('Research');
  await getTextbox(page, 'Hours').fill('1');
  await getTextbox(page, 'Rate (€)').fill('€100');
  await page.getByRole('switch', { name: 'Charge VAT' }).click();

  await expect(page.getByLabel('Subtotal €600.00')).toBeVisible();
  await expect(page.getByLabel('VAT at 23% €115.00')).toBeVisible();
  await expect(page.getByLabel('Total €715.00')).toBeVisible();
  await saveDraft(page);
  expect((await fetchDraft()).totals).toEqual({
    subtotal: '600.00',
    vat: '115.00',
    total: '715.00',
  });
});

test('acceptance check 10: a viewer has no edit or send control', async ({ page }) => {
  const owner = await createPractice();
  const draft = await owner.createDraft(LETTER);
  await openApp(page, await addMember(owner, 'viewer', 'Sadhbh Nolan'));

  await getButtonByPrefix(page, draft.title).click();
  await getButton(page, 'More actions').click();

  await expect(getVisibleText(page, 'He will swear the affidavit.')).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveCount(0);
  await expect(
    page.getByRole('button', { name: /Save|Send|Add|Dictate|Regenerate|Archive/ }),
  ).toHaveCount(0);
});

test('one dictation gives three drafts that link to each other', async ({ page }) => {
  await openNewDraft(
    page,
    'Attendance note in Byrne. The motion was adjourned with costs reserved. ' +
      'Then a letter to Orla. Please send me the medical reports. And mark my fee, fifteen hundred.',
  );
  await expect(getVisibleText(page, 'From the same dictation')).toBeVisible();

  await getButtonByPrefix(page, 'Letter to Orla').click();
  await expect(getTextbox(page, 'Paragraph 1')).toHaveValue('Please send me the medical reports.');
  await getButtonByPrefix(page, 'Fee note').click();

  await expect(page.getByLabel('Subtotal €1,500.00')).toBeVisible();
  await expect(getButtonByPrefix(page, 'Byrne v Harbour Freight Ltd')).toBeVisible();
});

test('the flag count scrolls to the first flag', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await openNewDraft(page, `${FEE_NOTE} Thirty hours reading in at two hundred an hour.`);
  const checkButton = getButton(page, 'Mark as checked').first();
  await expect(checkButton).not.toBeInViewport();

  await getButton(page, /^\d+ to check$/).click();

  await expect(checkButton).toBeInViewport();
});

test('Dictate more adds a fee line and keeps an edit', async ({ page }) => {
  await openNewDraft(page, FEE_NOTE);
  await getButtonByPrefix(page, 'Consultation').click();
  await getTextbox(page, 'Hours').fill('3');

  await selectAction(page, 'Dictate more');
  await page.getByRole('tab', { name: 'Type' }).click();
  await getTextbox(page, 'Your note').fill('Refresher, one thousand euro.');
  await getButton(page, 'Submit').click();

  await expect(page.getByLabel('Subtotal €1,600.00')).toBeVisible();
  await getButton(page, 'Source').click();
  await expect(page.getByRole('heading', { name: 'Transcript' })).toHaveCount(2);
});

test('a remembered correction is listed in Settings and used in the next draft', async ({
  page,
}) => {
  const { owner } = await openNewDraft(page, LETTER);
  await getTextbox(page, 'Paragraph 1').fill('I met Mr Keogh at the courthouse.');
  await saveDraft(page);

  await getButton(page, 'Remember').click();
  await getButton(page, 'Back').click();
  await openMenuItem(page, 'Settings');
  await getButtonByPrefix(page, 'Vocabulary').click();

  await expect(getVisibleText(page, 'Replaces “Kehoe”')).toBeVisible();
  const nextDraft = await owner.createDraft(LETTER);
  expect(nextDraft.body.blocks[0].text).toBe('I met Mr Keogh at the courthouse.');
});

test('Source shows the transcript beside the correction that was regenerated from', async ({
  page,
}) => {
  await openNewDraft(page, FEE_NOTE);
  const correctedText = FEE_NOTE.replace('two hundred', 'three hundred');

  await getButton(page, 'Source').click();
  await getButton(page, 'Correct misheard text').click();
  await getTextbox(page, 'Corrected text').fill(correctedText);
  await getButton(page, 'Regenerate from this text').click();

  await expect(page.getByLabel('Subtotal €750.00')).toBeVisible();
  await expect(getVisibleText(page, FEE_NOTE)).toBeVisible();
  await expect(getVisibleText(page, correctedText)).toBeVisible();
});

test('after a version conflict, the edits of both people are saved', async ({ page }) => {
  const { owner, draft, fetchDraft } = await openNewDraft(page, LETTER);
  await getTextbox(page, 'Paragraph 2').fill('He has sworn the affidavit.');
  await owner.callApi('PATCH', `drafts/${draft.id}`, {
    version: draft.version,
    body: { ...draft.body, closing: 'Le meas,' },
  });

  await getButton(page, 'Keep my edits').click();
  await saveDraft(page);

  const { body } = await fetchDraft();
  expect([body.blocks[1].text, body.closing]).toEqual(['He has sworn the affidavit.', 'Le meas,']);
});

test('an unsaved edit survives a restart', async ({ page }) => {
  const { draft } = await openNewDraft(page, LETTER);
  await getTextbox(page, 'Paragraph 2').fill('He has sworn the affidavit.');

  await page.reload();
  await getButtonByPrefix(page, draft.title).click();

  await expect(getTextbox(page, 'Paragraph 2')).toHaveValue('He has sworn the affidavit.');
});

test('an edit that Regenerate replaced is restored from Version history', async ({ page }) => {
  await openNewDraft(page, LETTER);
  await getTextbox(page, 'Paragraph 2').fill('He has sworn the affidavit.');
  await selectAction(page, 'Regenerate');
  await getButton(page, 'Regenerate').click();
  await expect(getTextbox(page, 'Paragraph 2')).toHaveValue('He will swear the affidavit.');

  await selectAction(page, 'Version history');
  await getButtonByPrefix(page, 'Version \\d+ · Edited').click();
  await getButton(page, 'Restore this version').click();

  await expect(getTextbox(page, 'Paragraph 2')).toHaveValue('He has sworn the affidavit.');
});

test('choosing a matter files the draft and renames its file', async ({ page }) => {
  await openNewDraft(page, 'Fee note. Brief fee two thousand euro.');

  await getButtonByPrefix(page, 'Choose matter').click();
  await getButtonByPrefix(page, 'Byrne v Harbour Freight Ltd').click();

  await expect(getVisibleText(page, /Niamh Byrne_Fee Note/)).toBeVisible();
});

test('a permanent deletion elsewhere erases the unsaved edit from this device', async ({
  page,
}) => {
  const { owner, draft } = await openNewDraft(page, LETTER);
  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  await getTextbox(page, 'Paragraph 2').fill('Quillfeather');
  await expect.poll(readStorage).toContain('Quillfeather');

  await owner.callApi('POST', `drafts/${draft.id}/archive`, { version: draft.version });
  await owner.callApi('DELETE', `drafts/${draft.id}?confirmation=DELETE`);

  await expect(getVisibleText(page, 'This item was archived elsewhere.')).toBeVisible();
  await expect.poll(readStorage).not.toContain('Quillfeather');
});

test('Cancel and reissue opens an editable copy of an issued fee note', async ({ page }) => {
  const { owner, draft } = await openNewDraft(page, FEE_NOTE);
  await owner.callApi('POST', `drafts/${draft.id}/dispatches`, {
    id: crypto.randomUUID(),
    version: draft.version,
    channel: 'pdf',
    recipients: [],
    acknowledgeWarnings: true,
  });
  await expect(getButton(page, 'Payments')).toBeVisible();

  await selectAction(page, 'Cancel and reissue');
  await getButton(page, 'Cancel and reissue').click();

  await expect(getButtonByPrefix(page, 'Consultation')).toBeVisible();
});
