const { readFile } = require('node:fs/promises');
const { expect, test } = require('@playwright/test');
const { addMember, signUpOwner, signUpUser } = require('./support/accounts');
const { getButton, openApp, openMenuItem } = require('./support/app');

async function deleteAccount(page) {
  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await getButton(page, 'Delete my account').click();
}

test('the owner downloads a zip with records and filed documents', async ({ page }) => {
  const owner = await signUpOwner({ isVerified: false });
  const { id: matterId } = await owner.createMatter();
  const draft = await owner.createDraft('The offer is rejected.', { matterId, hintType: 'letter' });
  await openApp(page, owner);
  await openMenuItem(page, 'Settings');

  await page.getByRole('button', { name: 'Export data' }).click();
  await getButton(page, 'Prepare export').click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Download').click(),
  ]);

  // A zip stores the names of its entries uncompressed.
  const zipContent = await readFile(await download.path());
  expect(zipContent.includes('records/drafts.json')).toBe(true);
  expect(zipContent.includes(`documents/Niamh Byrne/BYR-2026-014/${draft.fileName}.pdf`)).toBe(
    true,
  );
});

test('deleting the owner signs them out and closes the practice on a clerk’s device', async ({
  page,
  browser,
}) => {
  const owner = await signUpOwner();
  const clerkPage = await browser.newPage();
  await openApp(clerkPage, await addMember(owner, 'clerk', 'Declan Moore'));
  await expect(getButton(clerkPage, 'Open menu')).toBeVisible();
  await openApp(page, owner);
  await openMenuItem(page, 'Settings');

  await deleteAccount(page);

  await expect(getButton(page, 'Sign in')).toBeVisible();
  await expect(getButton(clerkPage, 'Open menu')).toBeHidden();
  await clerkPage.close();
});

test('a user with no practice can delete their account', async ({ page }) => {
  const user = await signUpUser('Declan Moore');
  await openApp(page, user);

  await deleteAccount(page);

  await expect(getButton(page, 'Sign in')).toBeVisible();
  await expect(user.callApi('GET', '/users/me')).rejects.toThrow('401');
});
