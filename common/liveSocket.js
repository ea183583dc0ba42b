const HEARTBEAT_MS = 30_000;
const ANSWER_MS = 10_000;
const FIRST_RETRY_MS = 500;
const LONGEST_RETRY_MS = 8000;
const NOT_SIGNED_IN = 4401;

/**
 * Keeps the alert socket open, for the app and the caretaker's page. `onReady` runs on every
 * connection, which is the moment to catch up. Call `check` after a sleep or a change of network.
 */
export function openLiveSocket(serverUrl, token, { onReady, onPush, onRefresh, onRefused }) {
  let socket = null;
  let timer;
  let failures = 0;

  function after(ms, action) {
    clearTimeout(timer);
    timer = setTimeout(action, ms);
  }

  function hangUp() {
    clearTimeout(timer);
    if (socket) Object.assign(socket, { onopen: null, onmessage: null, onclose: null }).close();
    socket = null;
  }

  function reconnect() {
    hangUp();
    const pauseMs = Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** failures);
    failures += 1;
    // Spread out, so that a restarted server is not met by every device at once.
    after(pauseMs * (0.5 + Math.random() / 2), connect);
  }

  function connect() {
    socket = new WebSocket(`${serverUrl.replace(/^http/, 'ws')}/api/alerts/v1/live`);
    after(ANSWER_MS, reconnect);
    socket.onopen = () => socket.send(JSON.stringify({ token, refresh: true }));
    socket.onerror = () => {};
    socket.onmessage = ({ data }) => {
      const message = JSON.parse(data);
      failures = 0;
      after(HEARTBEAT_MS, check);
      ({ ready: onReady, push: onPush, refresh: onRefresh })[message.type]?.(message);
    };
    socket.onclose = ({ code }) => {
      if (code !== NOT_SIGNED_IN) return reconnect();
      hangUp();
      onRefused();
    };
  }

  function check() {
    if (!socket) return connect();
    if (socket.readyState !== WebSocket.OPEN) return;
    socket.send('{"type":"ping"}');
    after(ANSWER_MS, reconnect);
  }

  connect();
  return { check, close: hangUp };
}
