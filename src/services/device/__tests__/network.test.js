import { PLATFORMS, resetPlatform } from '../../../../dev/testing/native/platform';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

async function readOnlineStatus(platform, { isConnected = true, fetchResponse }) {
  // Only Android reports reachability itself, from a check against Google's hosts.
  const state = { isConnected, ...(platform === 'android' && { isInternetReachable: false }) };
  resetPlatform(platform, { RNCNetInfo: { configure() {}, getCurrentState: async () => state } });
  global.fetch = fetchResponse;
  const listener = jest.fn();
  require('../network').createNetwork('https://api.example.com').subscribe(listener);
  await jest.advanceTimersByTimeAsync(1000);
  return listener.mock.lastCall[0];
}

describe.each(PLATFORMS)('on %s', platform => {
  test("the reachability check contacts only the app's own server", async () => {
    const fetchResponse = jest.fn(async () => ({ status: 200 }));

    await readOnlineStatus(platform, { fetchResponse });

    const urls = new Set(fetchResponse.mock.calls.map(([url]) => url));
    expect([...urls]).toEqual(['https://api.example.com/health']);
  });

  test.each([
    ['the server answers', { fetchResponse: async () => ({ status: 200 }) }, true],
    ['the server is unhealthy', { fetchResponse: async () => ({ status: 503 }) }, true],
    ['the signal carries no data', { fetchResponse: () => Promise.reject(new Error()) }, false],
    ['there is no connection', { isConnected: false }, false],
  ])('when %s, the status follows', async (_, options, expectedIsOnline) => {
    expect(await readOnlineStatus(platform, options)).toBe(expectedIsOnline);
  });
});
