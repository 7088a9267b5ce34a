// Sets up a test's starting state through the API.
const { randomUUID } = require('node:crypto');
const { expect } = require('@playwright/test');
const { API_URL } = require('./environment');
const { extractLinkToken, waitForEmail } = require('./mailbox');

const PASSWORD = 'correct horse battery';

const generateEmailAddress = () => `${randomUUID().slice(0, 8)}@example.com`;

class Account {
  email = generateEmailAddress();
  tokens = null;
  workspaceId = null;

  /** A path without a leading slash is relative to the account's workspace. */
  async fetchResponse(method, path, body) {
    const fullPath = path.startsWith('/')
      ? path
      : `/workspaces/${this.workspaceId}/${path}`.replace(/\/$/, '');
    const response = await fetch(API_URL + fullPath, {
      method,
      headers: {
        'Content-Type': 'application/json',
        ...(this.tokens && { Authorization: `Bearer ${this.tokens.accessToken}` }),
      },
      body: JSON.stringify(body),
    });
    if (!response.ok) {
      throw new Error(
        `${method} ${fullPath} returned ${response.status}: ${await response.text()}`,
      );
    }
    return response;
  }

  async callApi(method, path, body) {
    const response = await this.fetchResponse(method, path, body);
    return JSON.parse((await response.text()) || 'null');
  }

  createMatter(fields) {
    return this.callApi('POST', 'matters', {
      title: 'Byrne v Harbour Freight Ltd',
      clientName: 'Niamh Byrne',
      reference: 'BYR/2026/014',
      contacts: [
        {
          name: 'Orla Keane',
          email: generateEmailAddress(),
          role: 'solicitor',
          firm: 'Keane & Co',
        },
      ],
      ...fields,
    });
  }

  /** Submit `text` as a typed capture, and return its first draft once that has left Processing. */
  async createDraft(text, fields) {
    const id = randomUUID();
    await this.callApi('POST', 'captures', {
      id,
      kind: 'text',
      capturedAt: new Date(),
      text,
      ...fields,
    });
    await this.callApi('POST', `/captures/${id}/submit`);
    const getSummary = async () => (await this.callApi('GET', `drafts?captureId=${id}`)).items[0];
    await expect.poll(async () => (await getSummary()).status).not.toBe('processing');
    return this.callApi('GET', `drafts/${(await getSummary()).id}`);
  }
}

async function signUpUser(displayName, workspace) {
  const account = new Account();
  account.tokens = await account.callApi('POST', '/auth/signup', {
    email: account.email,
    password: PASSWORD,
    displayName,
    workspace,
  });
  return account;
}

async function signUpOwner({
  displayName = 'Aoife Brennan',
  jurisdiction = 'ireland',
  isVerified = true,
} = {}) {
  const owner = await signUpUser(displayName, {
    name: displayName,
    chambersName: 'Law Library',
    jurisdiction,
  });
  owner.workspaceId = (await owner.callApi('GET', '/workspaces')).items[0].id;
  if (isVerified) {
    const token = extractLinkToken(await waitForEmail(owner.email));
    owner.tokens = await owner.callApi('POST', '/auth/link/verify', { token });
  }
  return owner;
}

async function addMember(owner, role, displayName) {
  const member = await signUpUser(displayName);
  await owner.callApi('POST', 'members', { email: member.email, role });
  const invitation = await waitForEmail(member.email, email => /invit/i.test(email.subject));
  await member.callApi('POST', '/invitations/accept', { token: extractLinkToken(invitation) });
  member.workspaceId = owner.workspaceId;
  return member;
}

module.exports = { PASSWORD, addMember, generateEmailAddress, signUpOwner, signUpUser };
