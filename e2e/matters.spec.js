const { expect, test } = require('@playwright/test');
const { signUpOwner } = require('./support/accounts');
const {
  getButton,
  getButtonByPrefix,
  getTextbox,
  getVisibleText,
  openApp,
  openMenuItem,
} = require('./support/app');

let owner;

test.beforeEach(async ({ page }) => {
  owner = await signUpOwner({ isVerified: false });
  await openApp(page, owner);
  await openMenuItem(page, 'Matters');
});

test('a new matter shows its folder and contact', async ({ page }) => {
  await getButton(page, 'New matter').click();
  await getTextbox(page, 'Title').fill('Re Walsh');
  await getTextbox(page, 'Client').fill('Áine Walsh');
  await getTextbox(page, 'Reference').fill('WAL/3');
  await getButton(page, 'Add contact').click();
  await getTextbox(page, 'Name').fill('Orla Keane');
  await getTextbox(page, 'Email').fill('orla@keane.example');
  await getButton(page, 'Create matter').click();
  await page.getByRole('radio', { name: 'Details' }).click();

  await expect(getVisibleText(page, 'Áine Walsh/WAL-3').first()).toBeVisible();
  await expect(getVisibleText(page, 'orla@keane.example')).toBeVisible();
});

test('an edited matter is found by a search without accents', async ({ page }) => {
  await owner.createMatter();
  await owner.createMatter({ title: 'Re Walsh', clientName: 'Áine Walsh', reference: '' });

  await getButtonByPrefix(page, 'Re Walsh').click();
  await getButton(page, 'Edit matter').click();
  await getTextbox(page, 'Client').fill('Tadhg Ó Súilleabháin');
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Edit matter')).toBeVisible();
  await getButton(page, 'Back').click();
  await getTextbox(page, 'Search matters').fill('suilleabhain');

  await expect(getButtonByPrefix(page, 'Byrne')).toBeHidden();
  await expect(getButtonByPrefix(page, 'Re Walsh')).toContainText('Tadhg Ó Súilleabháin');
});

test('a closed matter moves to the Closed list and can be reopened', async ({ page }) => {
  await owner.createMatter();

  await getButtonByPrefix(page, 'Byrne').click();
  await page.getByRole('radio', { name: 'Details' }).click();
  await getButton(page, 'Close matter').click();
  await getButton(page, 'Back').click();
  await expect(getVisibleText(page, 'No open matters')).toBeVisible();
  await page.getByRole('tab', { name: 'Closed' }).click();
  await getButtonByPrefix(page, 'Byrne').click();
  await page.getByRole('radio', { name: 'Details' }).click();
  await getButton(page, 'Reopen matter').click();

  await expect(getButton(page, 'Close matter')).toBeVisible();
});

test('a matter lists its documents, notes and actions', async ({ page }) => {
  const { id: matterId } = await owner.createMatter();
  await owner.createDraft('The offer is rejected.', { matterId, hintType: 'letter' });
  await owner.createDraft('The engineer is away in March.', { matterId, hintType: 'note' });
  await owner.callApi('POST', 'actions', { matterId, text: 'Settle the replies' });

  await getButtonByPrefix(page, 'Byrne').click();

  await expect(page.getByRole('button', { name: 'The offer is rejected.' })).toBeVisible();
  await page.getByRole('radio', { name: 'Notes' }).click();
  await expect(page.getByRole('button', { name: 'The engineer is away' })).toBeVisible();
  await page.getByRole('radio', { name: 'Actions' }).click();
  await expect(getButton(page, 'Settle the replies')).toBeVisible();
});

test('pasted rows are imported once, and a bad row after it is corrected', async ({ page }) => {
  const rows = [
    'Open cases, January',
    'CASE;Client name;Our ref;Solicitor;E-mail',
    ';;;;',
    'Re Walsh;Áine Walsh;WAL/3;Orla Keane;orla@keane.example',
    'DPP v Nolan;Seán Nolan;NOL/9;Tom Devane;tom@',
  ].join('\n');

  await getButton(page, 'Import').click();
  await getTextbox(page, 'Rows').fill(rows);
  await getButton(page, 'Preview').click();
  await expect(getVisibleText(page, '“tom@” is not one full email address.')).toBeVisible();
  await getButton(page, 'Import 1 matter').click();
  await getTextbox(page, 'Rows').fill(`${rows}devane.example`);
  await getButton(page, 'Preview').click();
  await expect(getVisibleText(page, 'The same matter as “Re Walsh”.')).toBeVisible();
  await getButton(page, 'Import 1 matter').click();

  await expect(getButtonByPrefix(page, 'DPP v Nolan')).toBeVisible();
  await expect(getButtonByPrefix(page, 'Re Walsh')).toHaveCount(1);
});
