const { expect, test } = require('@playwright/test');
const { signUpOwner } = require('./support/accounts');
const { getButton, openApp } = require('./support/app');
const { fillField, openEmailedLink, signInWithCode, waitForCode } = require('./support/signIn');

test('a user signs in with an emailed code', async ({ page }) => {
  const owner = await signUpOwner();
  await openApp(page);

  await signInWithCode(page, owner.email);

  await expect(getButton(page, 'Dictate')).toBeVisible();
});

test('a user signs in with an emailed link', async ({ page }) => {
  const owner = await signUpOwner();
  await owner.callApi('POST', '/auth/link/request', { email: owner.email });

  await openEmailedLink(page, owner.email, /sign in/);

  await expect(getButton(page, 'Dictate')).toBeVisible();
});

test('a password that was reset works after signing out', async ({ page }) => {
  const owner = await signUpOwner();
  await openApp(page);
  await fillField(page, 'Email address', owner.email);
  await getButton(page, 'Forgot password?').click();
  await getButton(page, 'Send code').click();
  await fillField(page, 'Code', await waitForCode(owner.email, /new password/));
  await fillField(page, 'New password', 'a new passphrase');
  await getButton(page, 'Save and sign in').click();
  await getButton(page, 'Open menu').click();
  await getButton(page, 'Sign out').click();

  await fillField(page, 'Email address', owner.email);
  await fillField(page, 'Password', 'a new passphrase');
  await getButton(page, 'Sign in').click();

  await expect(getButton(page, 'Dictate')).toBeVisible();
});
