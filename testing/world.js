import { grantRole } from '../backend/accounts/users.js';
import { createLog } from '../backend/core/log.js';
import { readSettings } from '../backend/core/settings.js';
import { startServer } from '../backend/server.js';
import { mintTags } from '../backend/tags/tags.js';
import { addPet, eventually, OWNER_PHONE, OWNER_WHATSAPP, scanTag, signUp } from './actions.js';
import { clientOf } from './client.js';
import { openMailbox } from './mailbox.js';
import { newDatabase } from './postgres.js';
import { tempFolder } from './processes.js';

/** Settings for an empty database: on TEST_POSTGRES_URL's cluster if that is set, or else embedded. */
export async function freshData(clusterUrl = process.env.TEST_POSTGRES_URL) {
  return {
    DATA_DIR: await tempFolder(),
    ...(clusterUrl && { DATABASE_URL: await newDatabase(clusterUrl) }),
  };
}

/** The real server in this process, with its own database, SMTP server and a clock that can jump. */
export async function startWorld({ env, ...options } = {}) {
  const mailbox = await openMailbox();
  const settings = readSettings({
    ...(await freshData()),
    PORT: '0',
    TRUST_PROXY: '127.0.0.1',
    SMTP_URL: mailbox.url,
    ...env,
  });
  if (!env?.DATA_DIR) settings.databaseFile = ':memory:';
  const [logged, shown] = [[], []];
  let clockOffsetMs = 0;
  const now = () => Date.now() + clockOffsetMs;
  const log = createLog({ write: (line) => logged.push(line) });
  const { url, services, stop } = await startServer(settings, {
    now,
    log,
    show: (text) => shown.push(text),
    ...options,
  });
  const { db } = services;
  let stopping;

  const world = {
    url,
    services,
    db,
    mailbox,
    logged,
    shown,
    now,
    skip: (ms) => (clockOffsetMs += ms),
    setClock: (time) => (clockOffsetMs = Date.parse(time) - Date.now()),
    stranger: (headers) => clientOf(url, headers),
    signUp: (profile) => signUp(url, profile),
    scan: (code) => scanTag(url, code),
    mint: async () => (await mintTags(db, 1))[0],
    rows: (table) => db.selectFrom(table).selectAll().execute(),

    /** Every stored row as one text, in a fixed order, less the tables named. */
    async dump(...except) {
      const names = (await db.introspection.getTables())
        .map(({ name }) => name)
        .filter((name) => !except.includes(name));
      return (await Promise.all(names.map(world.rows)))
        .flat()
        .map((row) => JSON.stringify(row))
        .sort()
        .join('\n');
    },

    async confirm({ user }) {
      await world.stranger().post(await mailbox.linkTo(user.email, '/confirm/'));
    },

    async walker(profile, role = 'walker') {
      const walker = await world.signUp(profile);
      await grantRole(services, walker.user.id, role);
      return walker;
    },

    /** An owner with both numbers, a pet and an active tag. */
    async taggedPet(details, profile) {
      const owner = await world.signUp({
        phone: OWNER_PHONE,
        whatsapp: OWNER_WHATSAPP,
        ...profile,
      });
      const [pet, code] = [await addPet(owner, details), await world.mint()];
      await owner.post('/api/tags/v1/activate', { code, petId: pet.id });
      return { owner, pet, code };
    },

    /** Waits until no queued mail is due. */
    mailSettled: () =>
      eventually(async () =>
        (await world.rows('mail')).every(
          (letter) => letter.dueAt > now() || letter.expiresAt <= now(),
        ),
      ),

    stop: () => (stopping ??= stop().then(mailbox.close)),
  };
  return world;
}

/** A world that stops when this test ends. */
export async function worldFor(test, options) {
  const world = await startWorld(options);
  test.after(world.stop);
  return world;
}
