import { randomInt, randomUUID } from 'node:crypto';
import { buildUser, buildWorkspace } from './accountFixtures';
import { createErrorResponse } from './stubServer';

const createUnauthorizedResponse = (code, message) => createErrorResponse(401, { code, message });

/** An in-memory user table and token issuer. Pass `routes` to startStubServer. */
export class FakeAuthServer {
  /** The unused `{ email, token, code }` of each emailed link, oldest first. */
  links = [];
  #accountsByEmail = new Map();
  #accountsByAccessToken = new Map();
  #accountsByRefreshToken = new Map();

  routes = {
    'POST /auth/signup': ({ body }) => this.#signUp(body),
    'POST /auth/login': ({ body }) => this.#logIn(body),
    'POST /auth/refresh': ({ body }) => this.#refreshTokens(body),
    'POST /auth/link/verify': ({ body }) => this.#verifyLink(body),
    'POST /auth/link/request': ({ body }) => {
      this.createLink(body.email);
    },
    'POST /auth/logout': this.#requireAccount(() => this.revokeTokens()),
    'GET /users/me': this.#requireAccount(account => account.user),
    'GET /workspaces': this.#requireAccount(account => ({ items: account.workspaces })),
  };

  addAccount({ user = buildUser(), password, workspaces = [buildWorkspace()] }) {
    const account = { user, password, workspaces };
    this.#accountsByEmail.set(user.email, account);
    return account;
  }

  createLink(email) {
    const link = { email, token: randomUUID(), code: String(randomInt(10 ** 7, 10 ** 8)) };
    this.links.push(link);
    return link;
  }

  issueTokens(account) {
    const tokens = { accessToken: randomUUID(), refreshToken: randomUUID() };
    this.#accountsByAccessToken.set(tokens.accessToken, account);
    this.#accountsByRefreshToken.set(tokens.refreshToken, account);
    return tokens;
  }

  expireAccessTokens() {
    this.#accountsByAccessToken.clear();
  }

  revokeTokens() {
    this.expireAccessTokens();
    this.#accountsByRefreshToken.clear();
  }

  #signUp({ email, password, displayName, workspace }) {
    if (this.#accountsByEmail.has(email)) {
      return createErrorResponse(409, { code: 'email_taken', message: 'Address taken.' });
    }
    const user = buildUser({ email, displayName, isEmailVerified: false });
    const workspaces = workspace ? [buildWorkspace(workspace)] : [];
    return this.issueTokens(this.addAccount({ user, password, workspaces }));
  }

  #logIn({ email, password }) {
    const account = this.#accountsByEmail.get(email);
    return account?.password === password
      ? this.issueTokens(account)
      : createUnauthorizedResponse('invalid_credentials', 'Wrong credentials.');
  }

  #refreshTokens({ refreshToken }) {
    const account = this.#accountsByRefreshToken.get(refreshToken);
    return account ? this.issueTokens(account) : createUnauthorizedResponse('unauthorized');
  }

  #verifyLink({ token, email, code }) {
    const link = this.links.find(
      item => item.token === token || (item.email === email && item.code === code),
    );
    if (!link) {
      return createUnauthorizedResponse('invalid_link', 'Expired link.');
    }
    this.links = this.links.filter(item => item.email !== link.email);
    const account =
      this.#accountsByEmail.get(link.email) ??
      this.addAccount({ user: buildUser({ email: link.email, displayName: '' }), workspaces: [] });
    account.user.isEmailVerified = true;
    return this.issueTokens(account);
  }

  #requireAccount(handleRequest) {
    return ({ headers }) => {
      const account = this.#accountsByAccessToken.get(
        headers.authorization?.replace('Bearer ', ''),
      );
      return account ? handleRequest(account) : createUnauthorizedResponse('unauthorized');
    };
  }
}
