const INITIAL_RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 30_000;
// The server closes with 4000 plus the HTTP status.
const ACCESS_REFUSED_CLOSE_CODES = [4401, 4404];

function computeRetryDelay(failureCount) {
  const maxDelay = Math.min(INITIAL_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
  // Jitter spreads out the reconnections that follow a server restart.
  return maxDelay * (0.5 + Math.random() / 2);
}

/**
 * Keep a WebSocket open until the returned function is called. `onEvent` also receives
 * `{ type: 'connected' }` after each connection, because events may have been missed before it.
 */
export function openRealtimeConnection({ openSocket, getAccessToken, onEvent, onAccessRefused }) {
  let socket;
  let retryTimer;
  let failureCount = 0;

  function connectSocket() {
    socket = openSocket();
    socket.onopen = () => socket.send(JSON.stringify({ accessToken: getAccessToken() }));
    socket.onmessage = message => {
      failureCount = 0;
      onEvent(JSON.parse(message.data));
    };
    socket.onclose = ({ code }) => {
      if (ACCESS_REFUSED_CLOSE_CODES.includes(code)) {
        onAccessRefused();
      }
      retryTimer = setTimeout(connectSocket, computeRetryDelay(failureCount));
      failureCount += 1;
    };
  }

  connectSocket();
  return () => {
    clearTimeout(retryTimer);
    socket.onclose = null;
    socket.close();
  };
}
