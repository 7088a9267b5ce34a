const { expect, test } = require('@playwright/test');
const { addDays } = require('date-fns/addDays');
const { format } = require('date-fns/format');
const { signUpOwner } = require('./support/accounts');
const { getButton, openApp, openMenuItem } = require('./support/app');

const listReminderTexts = page =>
  page.evaluate(() =>
    window.getScheduledNotifications().map(({ title, body }) => `${title}: ${body}`),
  );

async function addAction(page, text, dueDate) {
  await openMenuItem(page, 'Notes & Actions');
  await getButton(page, 'Add action').click();
  await page.getByLabel('What needs doing').fill(text);
  await getButton(page, /^Due date/).click();
  await page.getByTestId('date-picker').fill(format(dueDate, 'yyyy-MM-dd'));
  await getButton(page, 'Save').click();
  await expect(page.getByRole('checkbox', { name: text })).toBeVisible();
}

async function enableReminders(page) {
  await openMenuItem(page, 'Settings');
  await page.getByRole('switch', { name: 'Deadline reminders' }).click();
  await expect.poll(() => listReminderTexts(page)).toHaveLength(2);
}

test.beforeEach(async ({ page }) => {
  await openApp(page, await signUpOwner());
  await addAction(page, 'Draft replies for Niamh Byrne', addDays(new Date(), 3));
});

test('reminders are opt-in and name no client', async ({ page }) => {
  expect(await listReminderTexts(page)).toEqual([]);

  await enableReminders(page);

  expect(await listReminderTexts(page)).toEqual([
    'Deadline reminder: 1 action is due tomorrow.',
    'Deadline reminder: 1 action is due today.',
  ]);
});

test('completing an action that Home shows as due cancels its reminders', async ({ page }) => {
  await enableReminders(page);
  await openMenuItem(page, 'Home');

  await page.getByRole('region', { name: 'Due this week' }).getByRole('checkbox').click();

  await expect.poll(() => listReminderTexts(page)).toEqual([]);
});

test('signing out cancels the reminders', async ({ page }) => {
  await enableReminders(page);

  await getButton(page, 'Open menu').click();
  await getButton(page, 'Sign out').click();

  await expect.poll(() => listReminderTexts(page)).toEqual([]);
});
