const { expect, test } = require('@playwright/test');
const { signUpOwner } = require('./support/accounts');
const { getButton, getVisibleText, openApp, openMenuItem } = require('./support/app');
const { expireTrial } = require('./support/trial');

async function openExpiredPractice(page) {
  const owner = await signUpOwner();
  await owner.createDraft('Note. The motion was adjourned.');
  expireTrial(owner.workspaceId);
  await openApp(page, owner);
  return owner;
}

test('acceptance check 12: after the trial, Dictate is blocked and export works', async ({
  page,
}) => {
  const owner = await openExpiredPractice(page);

  await getButton(page, 'Dictate').click();

  await expect(getButton(page, 'Subscribe')).toBeVisible();
  await expect(owner.createDraft('Note. Ring Orla.')).rejects.toThrow('402');

  await getButton(page, 'Not now').click();
  await openMenuItem(page, 'Settings');
  await page.getByRole('button', { name: 'Export data' }).click();
  await getButton(page, 'Prepare export').click();
  const pendingDownload = page.waitForEvent('download');
  await getButton(page, 'Download').click();

  expect((await pendingDownload).suggestedFilename()).toMatch(/\.zip$/);
});

test('subscribing from the prompt unblocks Dictate', async ({ page }) => {
  await openExpiredPractice(page);
  await getButton(page, 'Dictate').click();
  await getButton(page, 'Subscribe').click();
  await expect(getVisibleText(page, 'One plan, no tiers')).toBeVisible();

  await getButton(page, 'Subscribe').click();
  await expect(getVisibleText(page, 'Subscription active')).toBeVisible();
  await openMenuItem(page, 'Home');
  await getButton(page, 'Dictate').click();

  await expect(page.getByRole('tab', { name: 'Type' })).toBeVisible();
});
