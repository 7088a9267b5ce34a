import { openRealtimeConnection } from '../realtimeConnection';

jest.useFakeTimers();

function openConnection() {
  const sockets = [];
  const onAccessRefused = jest.fn();
  const closeConnection = openRealtimeConnection({
    openSocket: () => {
      sockets.push({ send: jest.fn(), close: jest.fn() });
      return sockets.at(-1);
    },
    getAccessToken: () => 'access-1',
    onEvent: jest.fn(),
    onAccessRefused,
  });
  return { closeConnection, onAccessRefused, sockets };
}

test('the access token is the first message', () => {
  const { sockets } = openConnection();

  sockets[0].onopen();

  expect(sockets[0].send).toHaveBeenCalledWith('{"accessToken":"access-1"}');
});

test('the delay before reconnecting doubles with each failure', () => {
  jest.spyOn(Math, 'random').mockReturnValueOnce(1).mockReturnValueOnce(1).mockReturnValueOnce(1);
  const { sockets } = openConnection();

  const delays = [0, 1, 2].map(index => {
    const closeTime = Date.now();
    sockets[index].onclose({ code: 1006 });
    jest.runOnlyPendingTimers();
    return Date.now() - closeTime;
  });

  expect(delays).toEqual([500, 1000, 2000]);
});

test('a refused token is reported', () => {
  const { onAccessRefused, sockets } = openConnection();

  sockets[0].onclose({ code: 4401 });

  expect(onAccessRefused).toHaveBeenCalledTimes(1);
});

test('closing cancels a pending reconnection', () => {
  const { closeConnection, sockets } = openConnection();
  sockets[0].onclose({ code: 1006 });

  closeConnection();
  jest.runAllTimers();

  expect(sockets).toHaveLength(1);
});
