import { setTimeout as sleep } from 'node:timers/promises';

/** Runs a job now and after each pause. Returns a function that stops it and waits for it to end. */
export function repeat(log, pauseMs, job) {
  const stopping = new AbortController();
  const { signal } = stopping;
  const running = (async () => {
    while (!signal.aborted) {
      await job(signal).catch((err) => log.error({ err }, 'A background job failed'));
      await sleep(pauseMs, null, { signal }).catch(() => {});
    }
  })();
  return () => {
    stopping.abort();
    return running;
  };
}
