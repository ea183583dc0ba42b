import { once } from 'node:events';
import WebSocket from 'ws';
import { newAddress } from './client.js';

/** Opens the alert socket and waits for its "ready", or for the server to close it. */
export async function listen(url, token, onPush) {
  const socket = new WebSocket(`${url.replace('http', 'ws')}/api/alerts/v1/live`, {
    headers: { 'x-forwarded-for': newAddress() },
  });
  const listener = { pushes: [], readies: 0, closeCode: null, close: () => socket.terminate() };
  socket.on('message', (data) => {
    const message = JSON.parse(data);
    if (message.type === 'ready') listener.readies += 1;
    else if (onPush) onPush(message);
    else listener.pushes.push(message);
  });
  socket.on('close', (code) => Object.assign(listener, { closeCode: code }));
  await once(socket, 'open');
  socket.send(JSON.stringify({ token }));
  await Promise.race([once(socket, 'message'), once(socket, 'close')]);
  return listener;
}
