const { PREVIEW_URL } = require('./environment');

/** Open the preview, signed in as `account` if one is given. */
async function openApp(page, account) {
  if (account) {
    await page.addInitScript(tokens => {
      // The script runs again on each reload, when the app's own tokens must stay.
      if (!localStorage.getItem('hasSession')) {
        localStorage.setItem('hasSession', 'true');
        localStorage.setItem('keychain', JSON.stringify(tokens));
      }
    }, account.tokens);
  }
  await page.goto(PREVIEW_URL);
}

async function openMenuItem(page, name) {
  await page.getByRole('button', { name: 'Open menu' }).click();
  await page.getByRole('menuitem', { name, exact: true }).click();
}

const getButton = (page, name) => page.getByRole('button', { name, exact: true });

const getButtonByPrefix = (page, prefix) => getButton(page, new RegExp(`^${prefix}`));

const getTextbox = (page, name) => page.getByRole('textbox', { name, exact: true });

/** Screens underneath the current one stay in the page, hidden. */
const getVisibleText = (page, text, options) =>
  page.getByText(text, options).filter({ visible: true });

module.exports = {
  getButton,
  getButtonByPrefix,
  getTextbox,
  getVisibleText,
  openApp,
  openMenuItem,
};
