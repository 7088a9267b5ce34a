import axios from 'axios';
import { RequestError } from './RequestError';

const REQUEST_TIMEOUT_MS = 20_000;

/** @typedef {ReturnType<typeof createHttp>} Http */

function throwTransportError(error) {
  throw new RequestError(null, { code: error.code === 'ETIMEDOUT' ? 'timeout' : 'network' });
}

function readResponseData({ status, data }) {
  if (status >= 300) {
    throw new RequestError(status, data);
  }
  return data;
}

/**
 * Create the one path to the server. Each method resolves with the response body or rejects with
 * a RequestError. File transfers bypass axios but share its token refresh.
 *
 * @param {import('../services/contracts').Services} services
 * @param {import('../services/TokenStore').TokenStore} tokenStore
 */
export function createHttp({ serverUrl, deviceInfo, fileTransfer }, tokenStore) {
  const commonHeaders = { 'X-Device-Name': encodeURIComponent(deviceInfo.name) };
  const client = axios.create({
    baseURL: serverUrl,
    headers: commonHeaders,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    validateStatus: null,
    // FastAPI reads a list from repeated keys: status=ready&status=sent.
    paramsSerializer: { indexes: null },
  });
  let pendingRefresh = null;

  async function refreshTokens(expiredTokens) {
    const response = await client
      .post('/auth/refresh', { refreshToken: expiredTokens.refreshToken })
      .catch(throwTransportError);
    // The user may have signed out while the request was in flight.
    if (tokenStore.tokens !== expiredTokens) {
      return;
    }
    if (response.status === 401) {
      await tokenStore.endSession();
    } else {
      await tokenStore.replaceTokens(readResponseData(response));
    }
  }

  function sendWithTokens(sendRequest, tokens) {
    const authorization = tokens && { Authorization: `Bearer ${tokens.accessToken}` };
    return sendRequest({ ...commonHeaders, ...authorization }).catch(throwTransportError);
  }

  async function sendAuthorized(sendRequest) {
    const { tokens, sessionNumber } = tokenStore;
    const response = await sendWithTokens(sendRequest, tokens);
    if (!tokens || response.data?.code !== 'unauthorized') {
      return readResponseData(response);
    }

    if (tokenStore.tokens === tokens) {
      pendingRefresh ??= refreshTokens(tokens).finally(() => {
        pendingRefresh = null;
      });
      await pendingRefresh;
    }
    // A request is never repeated under another user's tokens.
    const isSameSession = tokenStore.sessionNumber === sessionNumber;
    return readResponseData(
      isSameSession ? await sendWithTokens(sendRequest, tokenStore.tokens) : response,
    );
  }

  function createMethods(basePath) {
    const resolvePath = path =>
      path.startsWith('/') ? path : `${basePath}/${path}`.replace(/\/$/, '');
    const sendJson = (method, path, options) =>
      sendAuthorized(headers =>
        client.request({ method, url: resolvePath(path), headers, ...options }),
      );

    return {
      get: (path, params) => sendJson('get', path, { params }),
      post: (path, data) => sendJson('post', path, { data }),
      put: (path, data) => sendJson('put', path, { data }),
      patch: (path, data) => sendJson('patch', path, { data }),
      delete: (path, params) => sendJson('delete', path, { params }),

      /** POST `{ uri, fileName, contentType, fields, onProgress }` as the multipart field "file". */
      uploadFile: (path, upload) =>
        sendAuthorized(headers =>
          fileTransfer.uploadFile({ url: serverUrl + resolvePath(path), headers, ...upload }),
        ),

      /** Save the response in the cache directory and resolve with `{ uri }`. */
      downloadFile: (path, fileName) =>
        sendAuthorized(headers =>
          fileTransfer.downloadFile({ url: serverUrl + resolvePath(path), headers, fileName }),
        ),

      /** Return a client in which a path without a leading slash is relative to the workspace. */
      scopeToWorkspace: workspaceId => createMethods(`/workspaces/${workspaceId}`),
    };
  }

  return createMethods('');
}
