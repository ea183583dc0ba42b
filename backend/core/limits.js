import { sql } from 'kysely';
import { DAY, HOUR, MINUTE } from '../../common/time.js';
import { tooMany } from './errors.js';
import { digest } from './secrets.js';

/** Requests a minute from one client address, counted by each process. */
export const REQUEST_RATES = { any: 3000, tagOpenings: 120, finderPosts: 120, uploads: 120 };

/** Counted in the database, so they hold across processes and restarts. */
export const QUOTAS = {
  registrations: { max: 300, per: HOUR, what: 'new accounts from this network' },
  passwordsPerPair: { max: 10, per: 15 * MINUTE, what: 'wrong passwords' },
  passwordsPerAddress: { max: 100, per: 15 * MINUTE, what: 'wrong passwords' },
  passwordsPerAccount: { max: 50, per: HOUR, what: 'wrong passwords' },
  linksPerMailbox: { max: 5, per: HOUR, what: 'e-mails to this address' },
  linksPerSender: { max: 30, per: HOUR, what: 'e-mails requested' },
  activationGuesses: { max: 10, per: 15 * MINUTE, what: 'wrong codes' },
  activationGuessesPerAddress: { max: 50, per: 15 * MINUTE, what: 'wrong codes' },
  pageGuesses: { max: 20, per: 10 * MINUTE },
  slowedOpenings: { max: 5, per: MINUTE, what: 'requests' },
  walkerLookups: { max: 30, per: HOUR, what: 'unknown addresses' },
  testAlerts: { max: 20, per: HOUR, what: 'test alerts' },
  lostAlerts: { max: 10, per: DAY, what: 'lost-pet alerts from this account' },
  sightings: { max: 30, per: DAY, what: 'sightings from this account' },
  photos: { max: 300, per: DAY, what: 'photos from this account' },
  routineMails: { max: 1, per: MINUTE },
  urgentMails: { max: 20, per: HOUR },
};

/** How many of a thing there may be at once. */
export const CAPS = {
  petsPerAccount: 200,
  entriesPerPet: 200,
  walkersPerPet: 20,
  messagesPerScan: 5,
  repliesPerScan: 20,
  announcedMovesPerScan: 20,
  pageSize: 200,
  bodyBytes: 64 * 1024,
  walkBytes: 8 * 1024 * 1024,
  tagsPerMint: 100_000,
};

const counterKey = (quota, subject) => `${quota}:${digest(subject)}`;

/** Counts one use. Returns 0 within the quota, or else the milliseconds until it opens again. */
export async function countUse({ db, now }, quota, subject) {
  const { max, per } = QUOTAS[quota];
  const at = now();
  const lapsed = sql`counters."resetsAt" <= ${at}`;
  const { uses, resetsAt } = await db
    .insertInto('counters')
    .values({ key: counterKey(quota, subject), uses: 1, resetsAt: at + per })
    .onConflict((clash) =>
      clash.column('key').doUpdateSet({
        uses: sql`case when ${lapsed} then 1 else counters.uses + 1 end`,
        resetsAt: sql`case when ${lapsed} then excluded."resetsAt" else counters."resetsAt" end`,
      }),
    )
    .returning(['uses', 'resetsAt'])
    .executeTakeFirstOrThrow();
  return uses > max ? resetsAt - at : 0;
}

/** Counts one use, and answers 429 past the quota. */
export async function spend(services, quota, subject) {
  const waitMs = await countUse(services, quota, subject);
  if (waitMs) throw tooMany(QUOTAS[quota].what, waitMs);
}

/**
 * Runs a guess that counts against each `{quota: subject}` unless it succeeds.
 * It is counted first, so that guesses sent in parallel cannot pass the limit.
 */
export async function limitFailures(services, subjects, guess) {
  const counters = Object.entries(subjects);
  await services.transact(async (inside) => {
    for (const [quota, subject] of counters) await spend(inside, quota, subject);
  });
  const result = await guess();
  await services.transact(async ({ db }) => {
    for (const counter of counters) {
      await db
        .updateTable('counters')
        .set({ uses: sql`uses - 1` })
        .where('key', '=', counterKey(...counter))
        .execute();
    }
  });
  return result;
}
