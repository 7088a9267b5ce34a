const { readdir, readFile } = require('node:fs/promises');
const path = require('node:path');
const { expect } = require('@playwright/test');
const PostalMime = require('postal-mime');
const { DATA_DIRECTORY } = require('./environment');

const MAIL_DIRECTORY = path.join(DATA_DIRECTORY, 'mail');

/** Return the parsed emails that the SMTP server accepted for `address`, newest first. */
async function listEmails(address) {
  const fileNames = (await readdir(MAIL_DIRECTORY))
    .filter(name => name.endsWith('.eml'))
    .sort()
    .reverse();
  const sources = await Promise.all(
    fileNames.map(name => readFile(path.join(MAIL_DIRECTORY, name), 'utf8')),
  );
  // The first line of each file lists the envelope's recipients.
  const matchingSources = sources.filter(source => source.split('\r\n', 1)[0].includes(address));
  return Promise.all(matchingSources.map(source => PostalMime.parse(source)));
}

async function waitForEmail(address, isExpected = () => true) {
  const findEmail = async () => (await listEmails(address)).find(isExpected);
  await expect.poll(findEmail, { message: `an email to ${address}` }).toBeTruthy();
  return findEmail();
}

const extractLinkToken = email => email.text.match(/[?&]token=([\w.-]+)/)[1];

module.exports = { extractLinkToken, listEmails, waitForEmail };
