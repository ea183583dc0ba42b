import { setImmediate as nextTurn } from 'node:timers/promises';
import { HELPER_ROLES } from '../../common/inputs.js';
import { pushData, sendPush } from '../alerts/announce.js';
import { wordAlert } from '../alerts/wording.js';
import { lockRow, rowById, updateRow } from '../core/database/rows.js';

/** Small enough that a scan never waits long behind one chunk. */
const CHUNK = 700;

/** The columns of `alerts` that all of a city alert's recipients share. */
const alertColumns = ({ id, kind, city }, pet) => ({
  id,
  kind,
  petId: pet.id,
  version: 1,
  ...wordAlert('en', { event: kind === 'lost' ? 'cityLost' : 'citySlipped', pet, city }),
});

/** Stores the alert for those of `people` that it is meant for and who do not have it yet. */
function storeFor(db, people, alert, pet, at = alert.sentAt) {
  const columns = { ...alertColumns(alert, pet), at };
  const audience = people
    .select(({ val }) => [
      'users.id',
      ...Object.entries(columns).map(([name, value]) => val(value).as(name)),
    ])
    .where('users.id', '<>', pet.ownerId)
    .where('users.id', '<>', alert.reporterId ?? pet.ownerId)
    .$if(alert.kind === 'slipped', (everyone) => everyone.where('role', 'in', HELPER_ROLES));
  return db
    .insertInto('alerts')
    .columns(['recipientId', ...Object.keys(columns)])
    .expression(audience)
    .onConflict((clash) => clash.doNothing())
    .returning('recipientId')
    .execute();
}

// The alerts, the count and the place to resume commit together, and the row lock lets any
// process take the next chunk.
async function storeChunk(inside, alertId) {
  const { db } = inside;
  const alert = await lockRow(inside, 'lostAlerts', alertId);
  if (!alert?.sendingAfter) return null;
  const pet = await rowById(db, 'pets', alert.petId);
  const remaining = db
    .selectFrom('users')
    .where('cityKey', '=', alert.cityKey)
    .where('users.id', '>', alert.sendingAfter);
  const people = await remaining.select(['id', 'pushToken']).orderBy('id').limit(CHUNK).execute();
  const lastId = people.at(-1)?.id ?? alert.sendingAfter;
  const stored = await storeFor(
    db,
    remaining.where('users.id', '<=', lastId),
    alert,
    pet,
    inside.now(),
  );
  const alerted = new Set(stored.map((row) => row.recipientId));
  const tokens = people
    .filter(({ id, pushToken }) => pushToken && alerted.has(id))
    .map(({ pushToken }) => pushToken);
  await updateRow(db, 'lostAlerts', alertId, {
    sendingAfter: people.length === CHUNK ? lastId : null,
    reachedCount: alert.reachedCount + tokens.length,
  });
  return { tokens, columns: alertColumns(alert, pet) };
}

async function sendChunks(services, alertId, signal) {
  while (!signal?.aborted) {
    const chunk = await services.transact((inside) => storeChunk(inside, alertId));
    if (!chunk) return;
    const data = pushData(chunk.columns);
    const answers = await Promise.all(
      chunk.tokens.map((token) => sendPush(services, token, chunk.columns, data)),
    );
    const rejected = answers.filter((accepted) => !accepted).length;
    if (rejected) {
      await updateRow(services.db, 'lostAlerts', alertId, {
        reachedCount: (count) => count('reachedCount', '-', rejected),
      });
    }
    await nextTurn();
  }
}

const underWay = new Map();

/** Sends what is left of a city alert, and resolves when its count is final. */
export async function finishSending(services, alertId, signal) {
  while (underWay.has(alertId)) await underWay.get(alertId);
  const sending = sendChunks(services, alertId, signal).finally(() => underWay.delete(alertId));
  underWay.set(alertId, sending);
  await sending;
}

/** Picks up alerts that a stopped process left half sent. */
export async function resumeSending(services, signal) {
  const unfinished = await services.db
    .selectFrom('lostAlerts')
    .select('id')
    .where('sendingAfter', 'is not', null)
    .execute();
  for (const { id } of unfinished) await finishSending(services, id, signal);
}

/** After a change of city or role, gives a person their city's open alerts and takes back other cities'. */
export async function matchCityAlerts(db, user) {
  const open = db.selectFrom('lostAlerts').where('closedAt', 'is', null);
  const elsewhere = open
    .innerJoin('pets', 'pets.id', 'lostAlerts.petId')
    .select('lostAlerts.id')
    .where('cityKey', '<>', user.cityKey)
    .where('ownerId', '<>', user.id);
  await db
    .deleteFrom('alerts')
    .where('recipientId', '=', user.id)
    .where('id', 'in', elsewhere)
    .execute();
  if (!user.cityKey) return;
  const person = db.selectFrom('users').where('users.id', '=', user.id);
  for (const alert of await open.selectAll().where('cityKey', '=', user.cityKey).execute()) {
    await storeFor(db, person, alert, await rowById(db, 'pets', alert.petId));
  }
}
