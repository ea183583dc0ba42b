import { setImmediate as nextTurn } from 'node:timers/promises';

const LARGEST_BATCH = 64;

// One caller a turn, so that the next batch's queries are not held up behind all their replies.
async function handOut(calls, results) {
  for (const [index, call] of calls.entries()) {
    await nextTurn();
    call.resolve(results[index]);
  }
}

/**
 * Turns `runBatch(items) → results` into a function of one item. Calls that arrive in the same turn
 * of the event loop, or while a batch is running, share a batch, and so one durable commit.
 */
export function batched(batchesAtOnce, runBatch) {
  const waiting = [];
  let draining = 0;

  async function drain() {
    draining += 1;
    await nextTurn();
    while (waiting.length) {
      const calls = waiting.splice(0, LARGEST_BATCH);
      try {
        handOut(calls, await runBatch(calls.map((call) => call.item)));
      } catch (error) {
        calls.forEach((call) => call.reject(error));
      }
    }
    draining -= 1;
  }

  return (item) =>
    new Promise((resolve, reject) => {
      waiting.push({ item, resolve, reject });
      if (draining < batchesAtOnce) drain();
    });
}
