const { expect, test } = require('@playwright/test');
const { signUpOwner } = require('./support/accounts');
const { getButton, openApp } = require('./support/app');

test('an unfinished name without its accents finds and opens the draft', async ({ page }) => {
  const owner = await signUpOwner();
  await owner.createDraft('Tadhg Ó Súilleabháin refused the offer.', { hintType: 'note' });
  await owner.createDraft('Costs of the offer were reserved.', { hintType: 'note' });
  await openApp(page, owner);

  await getButton(page, 'Search').click();
  await page.getByLabel('Search drafts and transcripts').fill('offer suilleabh');

  const results = getButton(page, /Ready for review/);
  await expect(results).toContainText(['Tadhg Ó Súilleabháin refused the offer.']);
  await results.click();
  await expect(getButton(page, 'Send')).toBeVisible();
});
