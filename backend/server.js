import { fileURLToPath } from 'node:url';
import { HOUR, SECOND } from '../common/time.js';
import { accountPages } from './accounts/pages.js';
import { accountRoutes } from './accounts/routes.js';
import { readSession, sessionTopics } from './accounts/sessions.js';
import { liveRoute } from './alerts/live.js';
import { LivePushSender } from './alerts/pushSenders.js';
import { alertRoutes } from './alerts/routes.js';
import { careTopics } from './caretakers/careLink.js';
import { caretakerPages } from './caretakers/pages.js';
import { caretakerRoutes } from './caretakers/routes.js';
import { OperatorError } from './core/errors.js';
import { createHttpApp } from './core/http/app.js';
import { serverRoutes } from './core/http/serverRoutes.js';
import { webApp } from './core/http/webApp.js';
import { startMailer } from './core/mail/mailer.js';
import { repeat } from './core/repeat.js';
import { openServices } from './core/services.js';
import { localUrl } from './core/settings.js';
import { eraseExpired } from './erasure/retention.js';
import { erasureRoutes } from './erasure/routes.js';
import { finderPages } from './finder/pages.js';
import { previewPages } from './finder/previewPages.js';
import { finderRoutes } from './finder/routes.js';
import { tagDesk } from './finder/tagDesk.js';
import { resumeSending } from './lost/fanOut.js';
import { lostRoutes } from './lost/routes.js';
import { medicalRoutes } from './medical/routes.js';
import { petRoutes } from './pets/routes.js';
import { photoRoutes } from './photos/routes.js';
import { pointsRoutes } from './points/routes.js';
import { scanRoutes } from './scans/routes.js';
import { tagRoutes } from './tags/routes.js';
import { walkRoutes } from './walks/routes.js';

const WEB_ROOT = fileURLToPath(new URL('../web', import.meta.url));

const JSON_ROUTES = [
  serverRoutes,
  accountRoutes,
  petRoutes,
  photoRoutes,
  tagRoutes,
  medicalRoutes,
  caretakerRoutes,
  finderRoutes,
  scanRoutes,
  alertRoutes,
  lostRoutes,
  walkRoutes,
  pointsRoutes,
  erasureRoutes,
];
const PAGES = [finderPages, previewPages, caretakerPages, accountPages];

const LISTEN_PROBLEMS = {
  EADDRINUSE: 'is already in use, so stop the program that has it or set another PORT',
  EACCES: 'needs more rights, so set a PORT above 1023',
  EADDRNOTAVAIL: 'is not an address of this machine, so check HOST',
  ENOTFOUND: 'is not an address of this machine, so check HOST',
  EAI_AGAIN: 'is not an address of this machine, so check HOST',
};

async function addRoutes(app, services) {
  const openTag = tagDesk(services);
  for (const routes of JSON_ROUTES)
    await app.register(async (scope) => routes(scope, services, openTag));
  for (const pages of PAGES) await app.register(pages, { services, openTag });
  liveRoute(
    app,
    services,
    async (token) => (await sessionTopics(services, token)) ?? careTopics(services, token),
  );
  await app.register(webApp, { settings: services.settings, webRoot: WEB_ROOT });
}

async function listen(app, settings) {
  const { host, port } = settings;
  await app.listen({ host, port, backlog: 4096 }).catch((error) => {
    const problem = LISTEN_PROBLEMS[error.code];
    throw problem ? new OperatorError(`${host}:${port} ${problem}.`) : error;
  });
  const url = localUrl(host, app.server.address().port);
  // With PORT=0, the address is known only now.
  if (settings.publicUrl === localUrl(host, port)) settings.publicUrl = url;
  return url;
}

/**
 * Migrates and serves. `push` replaces the PushSender, `now` the clock, and `prepare(app)` runs
 * before any route is added.
 */
export async function startServer(
  settings,
  { push, show = console.log, prepare, ...overrides } = {},
) {
  const services = await openServices(settings, overrides);
  services.push = push ?? new LivePushSender(services.bus);
  services.mailer = startMailer(services, show);
  const app = await createHttpApp(services, (token) => readSession(services, token));
  const stopJobs = [
    repeat(services.log, 5 * SECOND, (signal) => resumeSending(services, signal)),
    repeat(services.log, HOUR, (signal) => eraseExpired(services, signal)),
    services.mailer.stop,
  ];

  async function stop() {
    await app.close();
    await Promise.all(stopJobs.map((stopJob) => stopJob()));
    await services.close();
  }

  try {
    await prepare?.(app);
    await addRoutes(app, services);
    return { app, services, stop, url: await listen(app, settings) };
  } catch (error) {
    await stop();
    throw error;
  }
}
