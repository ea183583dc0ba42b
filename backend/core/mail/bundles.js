import { MINUTE, SECOND } from '../../../common/time.js';
import { countUse } from '../limits.js';

export const CLAIM_MS = 15 * SECOND;
const MOST_LETTERS_PER_MAIL = 200;
// Folding looks only this far down the queue, so that queuing needs no index by recipient.
// Letters that were put off fall due together, and so stand side by side.
const FOLDING_REACH = 500;

const free = ({ db, now }) =>
  db
    .selectFrom('mail')
    .selectAll()
    .where('claimedUntil', '<=', now())
    .where('expiresAt', '>', now());

const firstDue = (services) =>
  free(services).where('dueAt', '<=', services.now()).orderBy('dueAt').limit(1);

const idsOf = (letters) => letters.map((letter) => letter.id);

const change = (db, letters, columns) =>
  db.updateTable('mail').set(columns).where('id', 'in', idsOf(letters)).execute();

function idsInThread(db, { recipientId, petId, dueAt }) {
  const next = db
    .selectFrom('mail')
    .select(['id', 'recipientId', 'petId'])
    .where('dueAt', '>=', dueAt)
    .orderBy('dueAt')
    .limit(FOLDING_REACH);
  return db
    .selectFrom(next.as('next'))
    .select('id')
    .where((where) => where.and({ recipientId, petId }));
}

/** One mail a minute about a pet, and urgent news at once up to its hourly quota. */
async function waitBefore(inside, { recipientId, petId, urgent, attempts, claimedUntil }) {
  const alreadyCounted = attempts > 0 || claimedUntil > 0;
  if (alreadyCounted) return 0;
  const thread = `${recipientId} ${petId}`;
  const waitMs = await countUse(inside, 'routineMails', thread);
  return waitMs && urgent && !(await countUse(inside, 'urgentMails', thread)) ? 0 : waitMs;
}

/**
 * Claims the next due letter with all that folds into it.
 * Returns null when nothing is due, and no letters when the next one had to be put off.
 */
export async function claimBundle(services) {
  if (!(await firstDue(services).executeTakeFirst())) return null;
  return services.transact(async (inside) => {
    const { db, engine, now } = inside;
    const first = await engine.unclaimed(firstDue(inside)).executeTakeFirst();
    if (!first) return null;
    const letters = [first];
    if (first.petId) {
      const waitMs = await waitBefore(inside, first);
      const rest = free(inside)
        .where('id', 'in', idsInThread(db, first))
        .where('id', '<>', first.id)
        .$if(waitMs > 0, (held) =>
          held.where('dueAt', '<=', now()).where('urgent', '<=', first.urgent),
        )
        .orderBy('dueAt')
        .limit(MOST_LETTERS_PER_MAIL - 1);
      letters.push(...(await engine.unclaimed(rest).execute()));
      if (waitMs) {
        await change(db, letters, { dueAt: now() + waitMs });
        return [];
      }
    }
    await holdBundle(inside, letters);
    return letters;
  });
}

export const holdBundle = ({ db, now }, letters) =>
  change(db, letters, { claimedUntil: now() + CLAIM_MS });

export const finishBundle = ({ db }, letters) =>
  db.deleteFrom('mail').where('id', 'in', idsOf(letters)).execute();

export function retryBundle({ db, now }, letters, { refusedForGood }) {
  const attempts = letters[0].attempts + 1;
  const pauseMs = refusedForGood ? 60 * MINUTE : Math.min(MINUTE, 2 ** (attempts - 1) * SECOND);
  return change(db, letters, { attempts, dueAt: now() + pauseMs, claimedUntil: 0 });
}

/** One message from a bundle: urgent news first, then newest first. */
export function fold(letters) {
  const ordered = letters.toSorted((a, b) => b.urgent - a.urgent || (a.id < b.id ? 1 : -1));
  const [{ address, subject, footer }] = ordered;
  const news = ordered.map((letter) => letter.text).join('\n\n* * *\n\n');
  return {
    address,
    subject: letters.length > 1 ? `${subject} (+${letters.length - 1})` : subject,
    text: footer ? `${news}\n\n-- \n${footer}\n` : `${news}\n`,
  };
}
