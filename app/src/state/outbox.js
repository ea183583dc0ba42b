import { onlineManager } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import pLimit from 'p-limit';
import { z } from 'zod';
import { EDIT_KINDS, sendEdit } from '../api/edits';
import { isServerUp } from '../api/http';
import { dropPhotos, keepPhoto, keptPhotoPart } from '../utils/photoFiles';
import { accountStore, currentAccount, reloadScreens } from './session';

// Each edit has its own key, so one damaged edit or a second browser tab cannot lose the others.
const FOLDER = 'outbox/';

const editShape = z.object({
  key: z.string(),
  kind: z.enum(EDIT_KINDS),
  id: z.string(),
  label: z.string(),
  madeAt: z.number(),
  values: z.looseObject({}),
  photoField: z.string().optional(),
  problem: z.string().optional(),
});

/** `edits` are unsent, oldest first; one with a `problem` was refused. `uploaded` runs from 0 to 1. */
export const useOutbox = accountStore({ edits: [], uploaded: null });

const [addInTurn, sendInTurn] = [pLimit(1), pLimit(1)];
const readEdits = (account) => account.storage.readAll(FOLDER, editShape);
const photoName = (account, edit) => `${account.userId}-${edit.key}`;

async function publish(account) {
  const edits = await readEdits(account);
  if (account === currentAccount()) useOutbox.setState({ edits, uploaded: null });
}

async function store(account, edit) {
  await account.storage.write(FOLDER + edit.key, edit);
  await publish(account);
}

export async function discardEdit(edit, account = currentAccount()) {
  await account.storage.remove(FOLDER + edit.key);
  if (edit.photoField) await dropPhotos(photoName(account, edit));
  await publish(account);
}

/** Takes what `sent` has set out of refused edits before it, so that trying those again cannot undo it. */
async function supersede(account, sent) {
  for (const edit of await readEdits(account)) {
    if (edit.key >= sent.key || edit.id !== sent.id || edit.kind !== sent.kind) continue;
    const kept = Object.entries(edit.values).filter(([name]) => !(name in sent.values));
    const photoField = edit.photoField in sent.values ? undefined : edit.photoField;
    await (kept.length
      ? store(account, { ...edit, photoField, values: Object.fromEntries(kept) })
      : discardEdit(edit, account));
  }
}

/** Sends one edit. Returns false when it and all after it must wait. */
async function attempt(account, edit, refusals) {
  try {
    const photo = edit.photoField && (await keptPhotoPart(photoName(account, edit)));
    await sendEdit(edit, {
      token: account.token,
      photo,
      onProgress: (uploaded) => useOutbox.setState({ uploaded }),
    });
  } catch (error) {
    useOutbox.setState({ uploaded: null });
    const isPassing = error.isUnreachable || (error.status >= 500 && !(await isServerUp()));
    if (isPassing || account !== currentAccount()) return false;
    refusals.set(edit.key, error);
    await store(account, { ...edit, problem: error.message });
    return true;
  }
  await supersede(account, edit);
  // Screens show the edit until they have reloaded, so it never blinks out.
  await reloadScreens();
  await discardEdit(edit, account);
  return true;
}

/** Sends what is waiting, in order. Gives the errors of those that were refused, by key. */
export const sendOutbox = (account = currentAccount()) =>
  sendInTurn(async () => {
    const refusals = new Map();
    if (account) await publish(account);
    while (account && account === currentAccount() && onlineManager.isOnline()) {
      const next = (await readEdits(account)).find((edit) => !edit.problem);
      if (!next || !(await attempt(account, next, refusals))) break;
    }
    return refusals;
  });

/** Stores `{kind, id?, label, values?, photoField?}` durably, with its photo if that is a new one. */
export function queueEdit({ id = randomUUID(), values = {}, photoField, ...rest }) {
  const account = currentAccount();
  return addInTurn(async () => {
    const position = Number.parseInt((await readEdits(account)).at(-1)?.key ?? '0', 10) + 1;
    const edit = {
      ...rest,
      key: `${String(position).padStart(9, '0')}-${randomUUID()}`,
      id,
      values,
      madeAt: Date.now(),
    };
    const photoUri = values[photoField];
    if (photoUri && !photoUri.startsWith('/')) {
      await keepPhoto(photoUri, photoName(account, edit));
      edit.photoField = photoField;
    }
    await store(account, edit);
    return edit;
  });
}

/** Queues an edit and tries it now. Says whether it was sent; a refusal goes back to the form. */
export async function submitEdit(draft) {
  const account = currentAccount();
  const edit = await queueEdit(draft);
  const refusals = await sendOutbox(account);
  const unsent = await account.storage.read(FOLDER + edit.key, editShape);
  if (!unsent?.problem) return !unsent;
  await discardEdit(edit, account);
  throw refusals.get(edit.key) ?? new Error(unsent.problem);
}

export async function retryEdit(edit) {
  await store(currentAccount(), { ...edit, problem: undefined });
  await sendOutbox();
}
