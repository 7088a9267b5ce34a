const { expect, test } = require('@playwright/test');
const { signUpOwner } = require('./support/accounts');
const { getButton, getVisibleText, openApp } = require('./support/app');
const { getDraftCard, waitForOnlyDraft } = require('./support/captures');
const { API_URL } = require('./support/environment');

const NOTE_TEXT = 'Note that the registrar will list the motion next term.';

async function openHome(page) {
  const owner = await signUpOwner();
  const matter = await owner.createMatter();
  const matterSync = page.waitForResponse(/matters\/changes/);
  await openApp(page, owner);
  await (await matterSync).finished();
  await expect(getVisibleText(page, 'No drafts yet')).toBeVisible();
  return { owner, matter };
}

async function openCaptureTab(page, name) {
  await getButton(page, 'Dictate').click();
  await page.getByRole('tab', { name }).click();
}

async function submitText(page, text) {
  await page.getByLabel('Your note').fill(text);
  await getButton(page, 'Submit').click();
}

async function renderPhoto(browser, text) {
  const page = await browser.newPage({ viewport: { width: 1200, height: 600 } });
  await page.setContent(`<p style="margin: 80px; font: italic 56px serif">${text}</p>`);
  const buffer = await page.screenshot();
  await page.close();
  return { name: 'page.png', mimeType: 'image/png', buffer };
}

test('acceptance check 3: a refused microphone is explained, and Type still works', async ({
  page,
}) => {
  await openHome(page);

  await getButton(page, 'Dictate').click();

  await expect(getVisibleText(page, 'Microphone access is off')).toBeVisible();
  await expect(getButton(page, 'Open settings')).toBeVisible();
  await page.getByRole('tab', { name: 'Type' }).click();
  await submitText(page, NOTE_TEXT);
  await expect(getDraftCard(page, 'Ready')).toBeVisible();
});

test("acceptance check 5: a draft that names a client is filed to the client's matter with a patterned file name", async ({
  page,
}) => {
  const { matter } = await openHome(page);
  await openCaptureTab(page, 'Type');

  await submitText(page, 'Letter to Orla Keane about Niamh Byrne. The motion was adjourned.');

  await getDraftCard(page, 'Ready').click();
  await expect(getVisibleText(page, `Ready for review · ${matter.title}`)).toBeVisible();
  await expect(getVisibleText(page, /\d{4}-\d\d-\d\d_Niamh Byrne_Letter/)).toBeVisible();
});

test('acceptance check 11: a note typed offline waits in the outbox, and is processed on reconnect', async ({
  context,
  page,
}) => {
  await openHome(page);
  await context.setOffline(true);
  await openCaptureTab(page, 'Type');
  await submitText(page, NOTE_TEXT);
  await expect(getVisibleText(page, 'Waiting')).toBeVisible();

  await context.setOffline(false);

  await expect(getDraftCard(page, 'Ready')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Outbox' })).toBeHidden();
});

test('the app opens without a connection, still signed in, and captures for a chosen matter', async ({
  context,
  page,
}) => {
  const { owner, matter } = await openHome(page);
  // The preview loads its bundle over the network, so only the API is cut off during the reload.
  await page.route(`${API_URL}/**`, route => route.abort());
  await page.reload();
  await expect(getButton(page, 'Dictate')).toBeVisible();
  await context.setOffline(true);
  await page.unrouteAll();

  await openCaptureTab(page, 'Type');
  await page.getByRole('button', { name: 'Matter (optional)' }).click();
  await page.getByRole('button', { name: matter.title }).click();
  await submitText(page, NOTE_TEXT);
  await context.setOffline(false);

  expect((await waitForOnlyDraft(owner)).matterId).toBe(matter.id);
});

test('a dropped submit response and a restart give one draft', async ({ page }) => {
  const { owner } = await openHome(page);
  await page.route('**/submit', route => route.fetch().then(() => route.abort()));
  await openCaptureTab(page, 'Type');
  await submitText(page, NOTE_TEXT);
  await expect(getVisibleText(page, 'Waiting')).toBeVisible();

  await page.goto('about:blank');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await openApp(page);

  await expect(getDraftCard(page, 'Ready')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Outbox' })).toBeHidden();
  expect((await waitForOnlyDraft(owner)).transcript).toBe(NOTE_TEXT);
});

test('photographed pages are read in the order that the user chose', async ({ browser, page }) => {
  const { owner } = await openHome(page);
  const secondPhoto = await renderPhoto(browser, 'Costs were reserved.');
  const firstPhoto = await renderPhoto(browser, 'The motion was adjourned.');
  await openCaptureTab(page, 'Photo');
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose from library').click();
  await (await fileChooser).setFiles([secondPhoto, firstPhoto]);

  await getButton(page, 'Move page 2 up').click();
  await getButton(page, 'Submit').click();

  expect((await waitForOnlyDraft(owner)).transcript).toMatch(/motion.+reserved/s);
  await expect(getDraftCard(page, 'Ready')).toBeVisible();
});
