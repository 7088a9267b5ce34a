import { computeSha256 } from './fakeFiles';

const UNAUTHORIZED = { status: 401, data: { code: 'unauthorized' } };
const SUCCESS = { status: 200, data: {} };

/** The capture and refresh calls, in memory so that tests can use fake timers. */
export class FakeCaptureServer {
  capturesById = new Map();
  requestPaths = [];
  isRefreshRefused = false;
  #tokenNumber = 1;

  /** A test replaces this to inject a fault. `handleRequest()` applies the request. */
  interceptRequest = (request, handleRequest) => handleRequest();

  get tokens() {
    return { accessToken: `access-${this.#tokenNumber}`, refreshToken: 'refresh' };
  }

  expireAccessToken() {
    this.#tokenNumber += 1;
  }

  /** One entry for each draft: the typed text, or the media joined in index order. */
  getDraftContents() {
    return [...this.capturesById.values()]
      .filter(capture => capture.isSubmitted)
      .map(capture => capture.text ?? capture.media.join(''));
  }

  async sendRequest(request) {
    this.requestPaths.push(request.path);
    return this.interceptRequest(request, () => this.#handleRequest(request));
  }

  #handleRequest({ path, headers, body }) {
    if (path === '/auth/refresh') {
      return this.isRefreshRefused ? UNAUTHORIZED : { status: 200, data: this.tokens };
    }
    if (headers.Authorization !== `Bearer ${this.tokens.accessToken}`) {
      return UNAUTHORIZED;
    }
    const [, , id, action] = path.split('/');
    if (action === 'captures' && !this.capturesById.has(body.id)) {
      this.capturesById.set(body.id, { ...body, workspaceId: id, media: [] });
    } else if (action === 'media' && !this.capturesById.get(id).isSubmitted) {
      this.capturesById.get(id).media[body.index] = body.content;
    } else if (action === 'submit') {
      return this.#submitCapture(this.capturesById.get(id), body.mediaChecksums);
    }
    return SUCCESS;
  }

  #submitCapture(capture, mediaChecksums) {
    if (capture.media.map(computeSha256).join() !== mediaChecksums.join()) {
      return { status: 409, data: { code: 'media_incomplete', message: 'Media is missing.' } };
    }
    capture.isSubmitted = true;
    return SUCCESS;
  }
}
