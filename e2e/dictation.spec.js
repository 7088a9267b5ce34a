const path = require('node:path');
const { expect, test } = require('@playwright/test');
const { signUpOwner } = require('./support/accounts');
const { getButton, getVisibleText, openApp } = require('./support/app');
const { buildLaunchOptions } = require('./support/browser');
const { getDraftCard, waitForOnlyDraft } = require('./support/captures');

// Chromium plays this synthesised dictation into its microphone, from the start of each recording.
const DICTATION_PATH = path.join(__dirname, 'fixtures/letter.wav');

test.use({
  launchOptions: buildLaunchOptions([`--use-file-for-fake-audio-capture=${DICTATION_PATH}%noloop`]),
  permissions: ['microphone'],
});

async function startDictation(page) {
  const owner = await signUpOwner();
  await owner.createMatter();
  await openApp(page, owner);
  await getButton(page, 'Dictate').click();
  await getButton(page, 'Record').click();
  return owner;
}

function waitForRecordedSeconds(page, seconds) {
  const readSeconds = async () => Number((await page.getByRole('timer').innerText()).slice(-2));
  return expect.poll(readSeconds, { timeout: 50_000 }).toBeGreaterThanOrEqual(seconds);
}

test('acceptance check 2: a 30-second dictation is Processing, then Ready with its transcript in Source', async ({
  page,
}) => {
  const owner = await startDictation(page);
  await waitForRecordedSeconds(page, 30);

  await getButton(page, 'Stop').click();
  await getButton(page, 'Submit').click();

  await expect(getDraftCard(page, 'Processing')).toBeVisible();
  const { transcript } = await waitForOnlyDraft(owner);
  expect(transcript).toContain('medical reports');
  await getDraftCard(page, 'Ready').click();
  await getButton(page, 'Source').click();
  await expect(getVisibleText(page, transcript)).toBeVisible();
});

test('both halves of a paused dictation reach the transcript', async ({ page }) => {
  const owner = await startDictation(page);
  await waitForRecordedSeconds(page, 4);

  await getButton(page, 'Pause').click();
  await getButton(page, 'Resume').click();
  await waitForRecordedSeconds(page, 9);
  await getButton(page, 'Submit').click();

  const { transcript } = await waitForOnlyDraft(owner);
  expect(transcript).toMatch(/letter.+letter/is);
});

test('a recording that a reload cut off is offered, and becomes a draft', async ({ page }) => {
  const owner = await startDictation(page);
  await waitForRecordedSeconds(page, 8);

  await page.reload();

  await expect(getVisibleText(page, 'Recovered')).toBeVisible();
  await getButton(page, 'Continue').click();
  await getButton(page, 'Submit').click();
  expect((await waitForOnlyDraft(owner)).transcript).toMatch(/letter/i);
});
