const { getButton } = require('./app');
const { PREVIEW_URL } = require('./environment');
const { waitForEmail } = require('./mailbox');

const fillField = (page, label, text) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(text);

async function waitForEmailText(address, textPattern) {
  return (await waitForEmail(address, email => textPattern.test(email.text))).text;
}

async function waitForCode(address, textPattern) {
  return (await waitForEmailText(address, textPattern)).match(/app: (\d+)/)[1];
}

async function signInWithCode(page, address) {
  await fillField(page, 'Email address', address);
  await getButton(page, 'Email me a code instead').click();
  await getButton(page, 'Send code').click();
  await fillField(page, 'Code', await waitForCode(address, /sign in/));
  await getButton(page, 'Continue').click();
}

/** A browser cannot follow the link page's deep link, so the preview is launched with it as the fragment. */
async function openEmailedLink(page, address, textPattern) {
  const [url] = (await waitForEmailText(address, textPattern)).match(/http\S+/);
  await page.goto(url);
  const deepLink = await page.getByRole('link', { name: 'Open Backsheet' }).getAttribute('href');
  await page.goto(`${PREVIEW_URL}#${deepLink}`);
}

module.exports = { fillField, openEmailedLink, signInWithCode, waitForCode };
