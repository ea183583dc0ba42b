import { randomUUID } from 'expo-crypto';
import pLimit from 'p-limit';
import { z } from 'zod';
import { extendTrack, FIX_INTERVAL_MS } from '../utils/track';
import { askToTrack, startTracking, stopTracking } from '../utils/tracking';
import { queueEdit, sendOutbox } from './outbox';
import { accountStore, currentAccount, restoreSession } from './session';

/** Points are stored in parts, so a fix late in a long walk rewrites little. */
const PART = 100;

const walkShape = z.object({
  id: z.guid(),
  petId: z.guid(),
  petName: z.string(),
  startedAt: z.number(),
  firstFixAt: z.number().optional(),
});
const partShape = z.array(
  z.object({ lat: z.number(), lng: z.number(), t: z.number(), acc: z.number().nullable() }),
);

/** `walk` is undefined until storage has been read. `mode` is 'background', 'foreground' or 'denied'. */
export const useRecorder = accountStore({ walk: undefined, mode: null });

const inTurn = pLimit(1);

async function walkOf({ storage }) {
  if (useRecorder.getState().walk === undefined) {
    const walk = await storage.read('walk/current', walkShape);
    const parts = await storage.readAll('walk/points/', partShape);
    useRecorder.setState({ walk: walk && { ...walk, points: parts.flat() } });
  }
  return useRecorder.getState().walk;
}

async function save({ storage }, walk) {
  const { points, ...rest } = walk;
  const part = Math.max(0, Math.ceil(points.length / PART) - 1);
  useRecorder.setState({ walk });
  if (points.length <= 1) await storage.write('walk/current', rest);
  await storage.write(`walk/points/${String(part).padStart(4, '0')}`, points.slice(part * PART));
}

/** Also runs in a background launch, where no screen has restored anything. */
export const recordFixes = (fixes) =>
  inTurn(async () => {
    const account = await restoreSession();
    if (!account || !(await walkOf(account))) return stopTracking();
    for (const fix of fixes) {
      const { walk } = useRecorder.getState();
      // A phone's first fix can be a remembered one, from somewhere else.
      if (!walk || fix.t < walk.startedAt - FIX_INTERVAL_MS) continue;
      const longer = extendTrack(walk, fix);
      if (longer !== walk) await save(account, longer);
    }
  });

export const unfinishedWalk = () => inTurn(() => walkOf(currentAccount()));

/** Follows the phone's position if a walk is under way, as well as its permissions now allow. */
export const resumeTracking = () =>
  inTurn(async () => {
    if (useRecorder.getState().walk)
      await startTracking(recordFixes, (mode) => useRecorder.setState({ mode }));
  });

export async function startWalk(pet) {
  const account = currentAccount();
  await askToTrack();
  await inTurn(async () => {
    // Read again, in case another browser tab has started one.
    useRecorder.setState({ walk: undefined });
    if (await walkOf(account)) return;
    await account.storage.remove('walk/');
    await save(account, {
      id: randomUUID(),
      petId: pet.id,
      petName: pet.name,
      startedAt: Date.now(),
      points: [],
    });
  });
  await resumeTracking();
}

export async function stopWalk() {
  const account = currentAccount();
  await inTurn(async () => {
    const walk = await walkOf(account);
    if (!walk) return;
    const { id, petId, petName, points } = walk;
    const [startedAt, endedAt] = [walk.startedAt, Math.max(walk.startedAt, Date.now())].map((ms) =>
      new Date(ms).toISOString(),
    );
    await queueEdit({
      kind: 'walk.create',
      id,
      label: `Walk with ${petName}`,
      values: { petId, petName, startedAt, endedAt, points },
    });
    await account.storage.remove('walk/');
    useRecorder.setState({ walk: null, mode: null });
    await stopTracking();
  });
  await sendOutbox(account);
}
