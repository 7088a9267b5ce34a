import { TOKENS } from '../../../dev/testing/accountFixtures';
import { createFakeServices } from '../../../dev/testing/createFakeServices';
import { createErrorResponse, startStubServer } from '../../../dev/testing/stubServer';
import { TokenStore } from '../../services/TokenStore';
import { createHttp } from '../createHttp';

const NEW_TOKENS = { accessToken: 'access-2', refreshToken: 'refresh-2' };
const UNAUTHORIZED_BODY = { code: 'unauthorized', message: 'Please sign in.' };
const UNAUTHORIZED = createErrorResponse(401, UNAUTHORIZED_BODY);

async function createClientWithExpiredToken(refreshResponse) {
  const server = await startStubServer({
    'GET /users/me': ({ headers }) =>
      headers.authorization === 'Bearer access-2' ? { id: 'user-1' } : UNAUTHORIZED,
    'POST /auth/refresh': refreshResponse,
  });
  const services = createFakeServices({ serverUrl: server.url });
  services.fileTransfer.uploadFile = async ({ headers }) =>
    headers.Authorization === 'Bearer access-2'
      ? { status: 200, data: { mediaKey: 'key' } }
      : { status: 401, data: UNAUTHORIZED_BODY };
  const tokenStore = new TokenStore(services);
  await tokenStore.startSession(TOKENS);
  return { http: createHttp(services, tokenStore), server, services, tokenStore };
}

test('parallel queries and an upload with an expired token share one refresh', async () => {
  const { http, server } = await createClientWithExpiredToken(NEW_TOKENS);
  const queries = Array.from({ length: 5 }, () => http.get('/users/me'));

  await Promise.all([...queries, http.uploadFile('/captures/1/media', {})]);

  expect(server.getRequests('POST /auth/refresh')).toHaveLength(1);
});

test('refreshed tokens are written to the keychain', async () => {
  const { http, services } = await createClientWithExpiredToken(NEW_TOKENS);

  await http.get('/users/me');

  expect(JSON.parse(await services.keychain.readSecret())).toEqual(NEW_TOKENS);
});

test('a refused refresh token ends the session', async () => {
  const { http, tokenStore } = await createClientWithExpiredToken(UNAUTHORIZED);

  await expect(http.get('/users/me')).rejects.toMatchObject({ status: 401 });

  expect(tokenStore.tokens).toBeNull();
});

test('a server error during refresh keeps the session', async () => {
  const { http, tokenStore } = await createClientWithExpiredToken(createErrorResponse(503, {}));

  await expect(http.get('/users/me')).rejects.toMatchObject({ status: 503 });

  expect(tokenStore.tokens).toEqual(TOKENS);
});

test('a request is not repeated after another user signs in', async () => {
  const { http, tokenStore } = await createClientWithExpiredToken(NEW_TOKENS);

  const request = http.get('/users/me');
  await tokenStore.startSession(NEW_TOKENS);

  await expect(request).rejects.toMatchObject({ status: 401 });
});

test.each([
  ['ETIMEDOUT', 'timeout'],
  ['ECONNRESET', 'network'],
])('a transport error %s has the code "%s"', async (transportCode, expectedCode) => {
  const { http, services } = await createClientWithExpiredToken(NEW_TOKENS);
  services.fileTransfer.uploadFile = () => Promise.reject({ code: transportCode });

  await expect(http.uploadFile('/captures/1/media', {})).rejects.toMatchObject({
    code: expectedCode,
  });
});
