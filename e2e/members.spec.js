const { expect, test } = require('@playwright/test');
const { PASSWORD, addMember, generateEmailAddress, signUpOwner } = require('./support/accounts');
const { getButton, getVisibleText, openApp, openMenuItem } = require('./support/app');
const { fillField, openEmailedLink, waitForCode } = require('./support/signIn');

test('an invited clerk opens the link, creates an account and joins', async ({ page, browser }) => {
  const clerkEmail = generateEmailAddress();
  const clerkPage = await browser.newPage();
  await openApp(page, await signUpOwner());

  await openMenuItem(page, 'Members');
  await getButton(page, 'Invite a member').click();
  await fillField(page, 'Email address', clerkEmail);
  await getButton(page, 'Send invitation').click();
  await openEmailedLink(clerkPage, clerkEmail, /invited/);
  await getButton(clerkPage, 'Continue').click();
  await getButton(clerkPage, 'Sign up').click();
  await clerkPage.getByRole('tab', { name: 'Clerk or staff' }).click();
  await fillField(clerkPage, 'Your name', 'Declan Moore');
  await fillField(clerkPage, 'Email address', clerkEmail);
  await fillField(clerkPage, 'Password', PASSWORD);
  await getButton(clerkPage, 'Create account').click();
  await getButton(clerkPage, 'Join').click();

  await expect(getButton(clerkPage, 'Dictate')).toBeVisible();
  await expect(getVisibleText(page, 'Declan Moore')).toBeVisible();
  await clerkPage.close();
});

test('a removed clerk loses access while their app is open', async ({ page, browser }) => {
  const owner = await signUpOwner();
  const clerkPage = await browser.newPage();
  await openApp(clerkPage, await addMember(owner, 'clerk', 'Declan Moore'));
  await expect(getButton(clerkPage, 'Dictate')).toBeVisible();
  await openApp(page, owner);

  await openMenuItem(page, 'Members');
  await page.getByRole('button', { name: 'Declan Moore' }).click();
  await getButton(page, 'Remove from practice').click();
  await getButton(page, 'Remove').click();

  await expect(getVisibleText(clerkPage, 'do not belong to a practice')).toBeVisible();
  await clerkPage.close();
});

test('a clerk joins a second barrister by code and switches back', async ({ page }) => {
  const firstOwner = await signUpOwner();
  const matter = await firstOwner.createMatter();
  const clerk = await addMember(firstOwner, 'clerk', 'Declan Moore');
  const secondOwner = await signUpOwner({ displayName: 'Tom Whitaker' });
  await secondOwner.callApi('POST', 'members', { email: clerk.email, role: 'clerk' });
  await openApp(page, clerk);
  await getButton(page, 'Open menu').click();
  await getButton(page, 'Switch practice: Aoife Brennan').click();
  await page.getByRole('button', { name: 'Join a practice' }).click();
  await fillField(page, 'Code', await waitForCode(clerk.email, /Tom Whitaker/));
  await getButton(page, 'Join').click();
  await expect(getVisibleText(page, 'You have joined the practice')).toBeVisible();

  await getButton(page, 'Open menu').click();
  await getButton(page, 'Switch practice: Tom Whitaker').click();
  await page.getByRole('radio', { name: 'Aoife Brennan' }).click();
  await openMenuItem(page, 'Matters');

  await expect(getVisibleText(page, matter.title)).toBeVisible();
});
