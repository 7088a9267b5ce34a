const { openAsBlob } = require('node:fs');
const path = require('node:path');
const { expect, test } = require('@playwright/test');
const { signUpOwner } = require('./support/accounts');
const { getButton, openApp } = require('./support/app');
const { getDraftCard, waitForOnlyDraft } = require('./support/captures');
const { API_URL } = require('./support/environment');

async function draftFixture(owner, kind, fileName) {
  const id = crypto.randomUUID();
  const body = new FormData();
  body.set('index', '0');
  body.set('file', await openAsBlob(path.join(__dirname, 'fixtures', fileName)), fileName);
  const headers = { Authorization: `Bearer ${owner.tokens.accessToken}` };

  await owner.callApi('POST', 'captures', { id, kind, capturedAt: new Date() });
  await fetch(`${API_URL}/captures/${id}/media`, { method: 'POST', headers, body });
  await owner.callApi('POST', `/captures/${id}/submit`);
  return waitForOnlyDraft(owner);
}

/** Draft a fixture and show the source of its last block. Return the words that it came from. */
async function showLastBlockSource(page, kind, fileName) {
  const owner = await signUpOwner();
  const draft = await draftFixture(owner, kind, fileName);
  await openApp(page, owner);
  await getDraftCard(page, 'Ready for review').click();
  await page
    .getByRole('button', { name: /^Show source of .* \d+$/ })
    .last()
    .click();

  const { start, end } = draft.body.blocks.findLast(block => block.sourceSpan).sourceSpan;
  return [...draft.transcript].slice(start, end).join('');
}

test('one tap highlights the dictated words of a paragraph and plays them', async ({ page }) => {
  const expectedWords = await showLastBlockSource(page, 'audio', 'letter.wav');

  await expect(getButton(page, 'Pause playback')).toBeVisible();
  await expect(page.getByRole('region').getByTestId('highlight')).toHaveText(expectedWords);
  await expect(getButton(page, 'Play excerpt')).toBeVisible();
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('one tap highlights the written words of a paragraph and shows their page', async ({
  page,
}) => {
  const expectedWords = await showLastBlockSource(page, 'photo', 'note.jpg');

  await expect(page.getByRole('region').getByTestId('highlight')).toHaveText(expectedWords);
  await expect(getButton(page, 'Enlarge page 1').locator('img')).not.toHaveJSProperty(
    'naturalWidth',
    0,
  );
});
