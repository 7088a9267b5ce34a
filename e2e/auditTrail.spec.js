const { expect, test } = require('@playwright/test');
const { addMember, signUpOwner } = require('./support/accounts');
const { getButton, getVisibleText, openApp, openMenuItem } = require('./support/app');

test('an event names its member and device', async ({ page }) => {
  await openApp(page, await signUpOwner({ isVerified: false }));
  await openMenuItem(page, 'Fees');
  await getButton(page, 'Export CSV').click();
  await Promise.all([page.waitForEvent('download'), getButton(page, 'Payments').click()]);
  await getButton(page, 'Close').click();

  await openMenuItem(page, 'Audit trail');

  await expect(getVisibleText(page, 'Exported fees as CSV')).toBeVisible();
  await expect(getVisibleText(page, 'Aoife Brennan on Browser preview')).toBeVisible();
});

test('a viewer filters the trail by member and action', async ({ page }) => {
  const owner = await signUpOwner();
  const clerk = await addMember(owner, 'clerk', 'Declan Moore');
  await owner.createMatter();
  await clerk.createMatter({ title: 'Re Walsh' });
  await openApp(page, await addMember(owner, 'viewer', 'Sadhbh Nolan'));
  await openMenuItem(page, 'Audit trail');

  await getButton(page, 'Filter').click();
  await page.getByRole('radio', { name: 'Declan Moore' }).click();
  await getButton(page, 'Action: Any action').click();
  await page.getByRole('radio', { name: 'Created a matter' }).click();
  await getButton(page, 'Apply filter').click();

  await expect(getVisibleText(page, 'Re Walsh')).toBeVisible();
  await expect(getVisibleText(page, /Byrne v|Joined the practice/)).toHaveCount(0);
});
