const SESSION_MARKER_KEY = 'hasSession';

/** Holds the access and refresh tokens in memory and in the keychain. */
export class TokenStore {
  tokens = null;
  /** Changes at each sign-in and sign-out, but not when the tokens are refreshed. */
  sessionNumber = 0;
  #listeners = new Set();
  #keychain;
  #keyValueStore;

  constructor({ keychain, keyValueStore }) {
    this.#keychain = keychain;
    this.#keyValueStore = keyValueStore;
  }

  /** Call `listener` when the session ends. Return a function that unsubscribes. */
  addSessionEndListener(listener) {
    this.#listeners.add(listener);
    return () => this.#listeners.delete(listener);
  }

  async loadTokens() {
    // iOS keeps keychain items after an uninstall, but not the marker.
    if (await this.#keyValueStore.getItem(SESSION_MARKER_KEY)) {
      this.tokens = JSON.parse(await this.#keychain.readSecret());
    } else {
      await this.#keychain.deleteSecret();
    }
  }

  async startSession(tokens) {
    this.sessionNumber += 1;
    await this.replaceTokens(tokens);
    await this.#keyValueStore.setItem(SESSION_MARKER_KEY, 'true');
  }

  async replaceTokens({ accessToken, refreshToken }) {
    this.tokens = { accessToken, refreshToken };
    await this.#keychain.writeSecret(JSON.stringify(this.tokens));
  }

  async endSession() {
    this.sessionNumber += 1;
    this.tokens = null;
    await this.#keychain.deleteSecret();
    await Promise.all([...this.#listeners].map(listener => listener()));
  }
}
