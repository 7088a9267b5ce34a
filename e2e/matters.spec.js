const { expect, test } = require('@playwright/test');
const { signUpOwner } = require('./support/accounts');
const { getButton, getVisibleText, openApp, openMenuItem } = require('./support/app');

const getField = (page, name) => page.getByRole('textbox', { name, exact: true });
const getMatterCard = (page, title) => page.getByRole('button', { name: new RegExp(`^${title}`) });

let owner;

test.beforeEach(async ({ page }) => {
  owner = await signUpOwner({ isVerified: false });
  await openApp(page, owner);
  await openMenuItem(page, 'Matters');
});

test('a new matter shows its folder and contact', async ({ page }) => {
  await getButton(page, 'New matter').click();
  await getField(page, 'Title').fill('Re Walsh');
  await getField(page, 'Client').fill('Áine Walsh');
  await getField(page, 'Reference').fill('WAL/3');
  await getButton(page, 'Add contact').click();
  await getField(page, 'Name').fill('Orla Keane');
  await getField(page, 'Email').fill('orla@keane.example');
  await getButton(page, 'Create matter').click();
  await page.getByRole('radio', { name: 'Details' }).click();

  await expect(getVisibleText(page, 'Áine Walsh/WAL-3').first()).toBeVisible();
  await expect(getVisibleText(page, 'orla@keane.example')).toBeVisible();
});

test('an edited matter is found by a search without accents', async ({ page }) => {
  await owner.createMatter();
  await owner.createMatter({ title: 'Re Walsh', clientName: 'Áine Walsh', reference: '' });

  await getMatterCard(page, 'Re Walsh').click();
  await getButton(page, 'Edit matter').click();
  await getField(page, 'Client').fill('Tadhg Ó Súilleabháin');
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Edit matter')).toBeVisible();
  await getButton(page, 'Back').click();
  await getField(page, 'Search matters').fill('suilleabhain');

  await expect(getMatterCard(page, 'Byrne')).toBeHidden();
  await expect(getMatterCard(page, 'Re Walsh')).toContainText('Tadhg Ó Súilleabháin');
});

test('a closed matter moves to the Closed list and can be reopened', async ({ page }) => {
  await owner.createMatter();

  await getMatterCard(page, 'Byrne').click();
  await page.getByRole('radio', { name: 'Details' }).click();
  await getButton(page, 'Close matter').click();
  await getButton(page, 'Back').click();
  await expect(getVisibleText(page, 'No open matters')).toBeVisible();
  await page.getByRole('tab', { name: 'Closed' }).click();
  await getMatterCard(page, 'Byrne').click();
  await page.getByRole('radio', { name: 'Details' }).click();
  await getButton(page, 'Reopen matter').click();

  await expect(getButton(page, 'Close matter')).toBeVisible();
});

test('a matter lists its documents, notes and actions', async ({ page }) => {
  const { id: matterId } = await owner.createMatter();
  await owner.createDraft('The offer is rejected.', { matterId, hintType: 'letter' });
  await owner.createDraft('The engineer is away in March.', { matterId, hintType: 'note' });
  await owner.callApi('POST', 'actions', { matterId, text: 'Settle the replies' });

  await getMatterCard(page, 'Byrne').click();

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
  await getField(page, 'Rows').fill(rows);
  await getButton(page, 'Preview').click();
  await expect(getVisibleText(page, '“tom@” is not one full email address.')).toBeVisible();
  await getButton(page, 'Import 1 matter').click();
  await getField(page, 'Rows').fill(`${rows}devane.example`);
  await getButton(page, 'Preview').click();
  await expect(getVisibleText(page, 'The same matter as “Re Walsh”.')).toBeVisible();
  await getButton(page, 'Import 1 matter').click();

  await expect(getMatterCard(page, 'DPP v Nolan')).toBeVisible();
  await expect(getMatterCard(page, 'Re Walsh')).toHaveCount(1);
});
