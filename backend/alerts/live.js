import { z } from 'zod';
import { SECOND } from '../../common/time.js';
import { GAP_TOPIC } from '../core/bus.js';
import { bySecret } from '../core/http/shapes.js';

const HEARTBEAT_MS = 30 * SECOND;
const GREETING_MS = 10 * SECOND;
const CLOSE = { tryAgain: 1011, noGreeting: 4408, notSignedIn: 4401 };

const greeting = bySecret.extend({ refresh: z.boolean().optional() });

function readGreeting(data) {
  try {
    return greeting.parse(JSON.parse(data));
  } catch {
    return null;
  }
}

async function attend(socket, { token, refresh }, { bus, log }, identify) {
  const send = (message) => socket.send(JSON.stringify(message));
  const turnAway = () => socket.close(CLOSE.notSignedIn);
  const fail = (err) => {
    log.warn({ err }, 'A socket could not be checked');
    socket.close(CLOSE.tryAgain);
  };
  const relay = (message) => {
    if (message.type === 'ended') turnAway();
    else if (message.type === 'push' || refresh) send(message);
  };
  // Checked again whenever a sign-out could have gone unheard. The client catches up on each "ready".
  const confirm = () =>
    identify(token).then((topics) => (topics ? send({ type: 'ready' }) : turnAway()), fail);

  const topics = await identify(token).catch(fail);
  if (socket.readyState !== socket.OPEN) return;
  if (!topics) return turnAway();
  const subscriptions = [
    ...topics.map((topic) => bus.subscribe(topic, relay)),
    bus.subscribe(GAP_TOPIC, confirm),
  ];
  socket.on('close', () => subscriptions.forEach((unsubscribe) => unsubscribe()));
  // Browsers hide protocol pings from scripts, so they send their own.
  socket.on('message', () => send({ type: 'pong' }));
  await confirm();
}

/** The alert socket. `identify(token)` gives the topics that its holder may hear, or nothing. */
export function liveRoute(app, services, identify) {
  const silent = new WeakSet();
  const heartbeat = setInterval(() => {
    for (const socket of app.websocketServer.clients) {
      if (silent.has(socket)) socket.terminate();
      else socket.ping();
      silent.add(socket);
    }
  }, HEARTBEAT_MS);
  app.addHook('onClose', async () => clearInterval(heartbeat));

  app.get('/api/alerts/v1/live', { websocket: true, config: { open: true } }, (socket) => {
    const deadline = setTimeout(() => socket.close(CLOSE.noGreeting), GREETING_MS);
    socket.on('close', () => clearTimeout(deadline));
    socket.on('pong', () => silent.delete(socket));
    socket.once('message', (data) => {
      clearTimeout(deadline);
      const hello = readGreeting(data);
      if (hello) attend(socket, hello, services, identify);
      else socket.close(CLOSE.notSignedIn);
    });
  });
}
