const UNAUTHORIZED_CLOSE_CODE = 4401;
const FIRST_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;
// The server sends a message at least every 20 seconds.
const IDLE_TIMEOUT_MS = 45_000;

/** The jitter spreads the reconnections of all phones after a server restart. */
function calculateReconnectDelayMs(failureCount) {
  const maxDelayMs = Math.min(FIRST_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
  return (maxDelayMs * (1 + Math.random())) / 2;
}

/** Keeps an authenticated socket to /ws open until the returned function is called. */
export function openLiveConnection({ openSocket, httpClient, onConnect, onChange, onDisconnect }) {
  let socket = null;
  let failureCount = 0;
  // The idle timeout while a socket exists, and the reconnect delay otherwise.
  let timeoutId = null;

  function restartTimeout(callback, delayMs) {
    clearTimeout(timeoutId);
    timeoutId = setTimeout(callback, delayMs);
  }

  function closeSocket() {
    clearTimeout(timeoutId);
    Object.assign(socket, { onopen: null, onmessage: null, onclose: null });
    socket.close();
  }

  function scheduleReconnect() {
    closeSocket();
    restartTimeout(connectSocket, calculateReconnectDelayMs(failureCount));
    failureCount += 1;
    onDisconnect();
  }

  function handleMessage({ data }) {
    restartTimeout(scheduleReconnect, IDLE_TIMEOUT_MS);
    const { type, topics } = JSON.parse(data);
    if (type === 'changed') onChange(topics);
    if (type === 'ready') {
      failureCount = 0;
      onConnect();
    }
  }

  function connectSocket() {
    const accessToken = httpClient.getAccessToken();
    restartTimeout(scheduleReconnect, IDLE_TIMEOUT_MS);
    socket = openSocket();
    socket.onopen = () => socket.send(JSON.stringify({ accessToken }));
    socket.onmessage = handleMessage;
    socket.onclose = ({ code }) => {
      scheduleReconnect();
      // A refused refresh ends the session. After any other failure, the next attempt repeats it.
      if (code === UNAUTHORIZED_CLOSE_CODE) {
        httpClient.refreshAccessToken(accessToken).catch(() => null);
      }
    };
  }

  connectSocket();
  return closeSocket;
}
