import { setImmediate as nextTurn } from 'node:timers/promises';

const LARGEST_BATCH = 64;

/**
 * Turns `runBatch(items) → results` into a function of one item. Calls that arrive in the same turn
 * of the event loop, or while a batch is running, share a batch, and so one durable commit.
 */
export function batched(runBatch) {
  const waiting = [];
  let draining = false;

  async function drain() {
    draining = true;
    while (waiting.length) {
      await nextTurn();
      const calls = waiting.splice(0, LARGEST_BATCH);
      try {
        const results = await runBatch(calls.map((call) => call.item));
        calls.forEach((call, index) => call.resolve(results[index]));
      } catch (error) {
        calls.forEach((call) => call.reject(error));
      }
    }
    draining = false;
  }

  return (item) =>
    new Promise((resolve, reject) => {
      waiting.push({ item, resolve, reject });
      if (!draining) drain();
    });
}
