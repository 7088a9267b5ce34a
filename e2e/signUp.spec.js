const { expect, test } = require('@playwright/test');
const { PASSWORD, generateEmailAddress, signUpOwner } = require('./support/accounts');
const { getButton, getVisibleText, openApp } = require('./support/app');
const { fillField, signInWithCode, waitForCode } = require('./support/signIn');

test('acceptance check 1: sign-up leads to an empty Home with 14 days left', async ({ page }) => {
  await openApp(page);

  await getButton(page, 'Sign up').click();
  await fillField(page, 'Your name', 'Aoife Brennan');
  await fillField(page, 'Email address', generateEmailAddress());
  await fillField(page, 'Password', PASSWORD);
  await fillField(page, 'Chambers or library', 'Law Library');
  await page.getByRole('radio', { name: 'Ireland', exact: true }).click();
  await getButton(page, 'Start free trial').click();

  await expect(getVisibleText(page, 'No drafts yet — tap Dictate.')).toBeVisible();
  await expect(getVisibleText(page, '14 days left')).toBeVisible();
});

test('a new user signs up with an emailed code and starts a practice', async ({ page }) => {
  await openApp(page);

  await signInWithCode(page, generateEmailAddress());
  await fillField(page, 'Your name', 'Tom Whitaker');
  await getButton(page, 'Continue').click();
  await page.getByRole('button', { name: 'Start my own practice' }).click();
  await page.getByRole('radio', { name: 'England & Wales' }).click();
  await getButton(page, 'Start free trial').click();

  await expect(getVisibleText(page, '14 days left')).toBeVisible();
});

test('a mistyped address can be corrected and confirmed from Home', async ({ page }) => {
  const correctEmail = generateEmailAddress();
  await openApp(page, await signUpOwner({ isVerified: false }));

  await getButton(page, 'Enter code').click();
  await getButton(page, 'Wrong address? Change it').click();
  await fillField(page, 'Email address', correctEmail);
  await getButton(page, 'Send code').click();
  await fillField(page, 'Code', await waitForCode(correctEmail, /Confirm/));
  await getButton(page, 'Confirm').click();

  await expect(getVisibleText(page, 'Confirm your email address')).toHaveCount(0);
});

test('the owner of an address that a stranger used gets an empty account', async ({ page }) => {
  const stranger = await signUpOwner({ isVerified: false });
  await openApp(page);

  await signInWithCode(page, stranger.email);
  await page.getByRole('radio', { name: 'Start a new account' }).click();
  await getButton(page, 'Continue').click();

  await expect(getVisibleText(page, 'What is your name?')).toBeVisible();
});
