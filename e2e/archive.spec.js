const { expect, test: baseTest } = require('@playwright/test');
const { addMember, signUpOwner } = require('./support/accounts');
const { getButton, getVisibleText, openApp, openMenuItem } = require('./support/app');

const NOTE_TEXT = 'The registrar will list the motion next term.';
const SYNC_TIMEOUT = { timeout: 5000 };

// Each test starts with one note, the owner on `page` and a clerk on a second device.
const test = baseTest.extend({
  clerkPage: async ({ browser, page }, runTest) => {
    const owner = await signUpOwner();
    await owner.createDraft(NOTE_TEXT, { hintType: 'note' });
    const clerkPage = await browser.newPage();
    await openApp(page, owner);
    await openApp(clerkPage, await addMember(owner, 'clerk', 'Declan Moore'));
    await runTest(clerkPage);
    await clerkPage.close();
  },
});

const getNote = page => page.getByRole('button', { name: NOTE_TEXT });

async function openNotes(page) {
  await openMenuItem(page, 'Notes & Actions');
  await page.getByRole('tab', { name: 'Notes' }).click();
  await expect(getButton(page, 'Clear note')).toBeVisible();
}

async function clearNote(page) {
  await openNotes(page);
  await getButton(page, 'Clear note').click();
}

test('acceptance check 7: a cleared note leaves the other device’s Notes for its Archive', async ({
  page,
  clerkPage,
}) => {
  await openNotes(clerkPage);

  await clearNote(page);

  await expect(getNote(clerkPage)).toBeHidden(SYNC_TIMEOUT);
  await openMenuItem(clerkPage, 'Archive');
  await expect(getNote(clerkPage)).toContainText('Archived');
});

test('acceptance check 8: a permanently deleted note leaves the Archive on every device', async ({
  page,
  clerkPage,
}) => {
  await clearNote(page);
  await openMenuItem(page, 'Archive');
  await openMenuItem(clerkPage, 'Archive');
  await expect(getButton(clerkPage, 'Restore')).toBeVisible();

  await getButton(page, 'Delete permanently').click();
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await getButton(page.getByRole('dialog'), 'Delete permanently').click();

  await expect(getVisibleText(clerkPage, 'The Archive is empty')).toBeVisible(SYNC_TIMEOUT);
  await expect(getVisibleText(page, 'The Archive is empty')).toBeVisible();
});

test('a note that a clerk restores returns to the owner’s Notes', async ({ page, clerkPage }) => {
  await clearNote(page);
  await expect(getNote(page)).toBeHidden();
  await openMenuItem(clerkPage, 'Archive');

  await getButton(clerkPage, 'Restore').click();

  await expect(getNote(page)).toContainText('Ready for review', SYNC_TIMEOUT);
});
