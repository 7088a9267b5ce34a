const { expect } = require('@playwright/test');

const getDraftCard = (page, status) => page.getByRole('button', { name: new RegExp(status) });

/** Wait until the account's workspace holds exactly one draft, which is ready, and return it. */
async function waitForOnlyDraft(account) {
  const listDrafts = async () => (await account.callApi('GET', 'drafts')).items;
  await expect.poll(listDrafts, { timeout: 90_000 }).toMatchObject([{ status: 'ready' }]);
  const [{ id }] = await listDrafts();
  return account.callApi('GET', `drafts/${id}`);
}

module.exports = { getDraftCard, waitForOnlyDraft };
