import { onlineManager, useInfiniteQuery, useMutation } from '@tanstack/react-query';
import { useMemo, useSyncExternalStore } from 'react';
import { submitEdit, useOutbox } from '../state/outbox';
import { reloadScreens } from '../state/session';
import { showProblem, showToast } from '../state/toast';

export const useIsOnline = () =>
  useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());

/** For a query that asks the device, or whose answer must not be kept on it. */
export const FLEETING = { networkMode: 'always', meta: { isFleeting: true } };

const joinPages = ({ pages }) => ({ ...pages[0], items: pages.flatMap((page) => page.items) });

/** A paged list, whose `data` is its first page with the `items` of all that are loaded. */
export const usePages = (name, fetchPage, filter) =>
  useInfiniteQuery({
    queryKey: [name, filter ?? {}],
    queryFn: ({ pageParam }) => fetchPage({ ...filter, cursor: pageParam }),
    initialPageParam: null,
    getNextPageParam: (page) => page.next,
    select: joinPages,
  });

/**
 * A call that cannot wait in the outbox. `run` shows a failure as a toast; `call` throws it, for a
 * form to show. `done` words the toast for a success.
 */
export function useAction(action, done) {
  const { mutateAsync, isPending, data } = useMutation({
    mutationFn: (input) => action(input),
    async onSuccess(result) {
      await reloadScreens();
      if (done) showToast(done(result));
    },
  });
  return useMemo(
    () => ({
      call: mutateAsync,
      run: (input) => mutateAsync(input).catch(showProblem),
      isPending,
      result: data,
    }),
    [mutateAsync, isPending, data],
  );
}

/** Sends an edit through the outbox, and says whether it went or is waiting. */
export async function saveEdit(draft, done = 'Saved') {
  showToast(
    (await submitEdit(draft))
      ? done
      : 'Kept on this device. It will be sent when you are back online.',
  );
}

/** The record leaves its screen at once, so a refusal comes as a toast. */
export const removeRecord = (subject, id, name) =>
  saveEdit({ kind: `${subject}.remove`, id, label: `Remove ${name}` }, `${name} removed`).catch(
    showProblem,
  );

function applyEdit(records, { kind, id, values }, blank) {
  if (kind.endsWith('.remove')) return records.filter((record) => record.id !== id);
  const isNew = kind.endsWith('.create') && !records.some((record) => record.id === id);
  return (isNew ? [{ ...blank, id }, ...records] : records).map((record) =>
    record.id === id ? { ...record, ...values, isWaiting: true } : record,
  );
}

/** The records as they will be once the waiting edits of this subject are sent. */
export function useWithWaiting(subject, records, blank) {
  const edits = useOutbox((outbox) => outbox.edits);
  return useMemo(() => {
    const waiting = edits.filter((edit) => !edit.problem && edit.kind.startsWith(`${subject}.`));
    return records && waiting.reduce((all, edit) => applyEdit(all, edit, blank), records);
  }, [subject, records, blank, edits]);
}

/** Narrows a list's query to one record, which `isGone` when the settled list lacks it. */
export function oneOf(query, id) {
  const data = query.data?.find((record) => record.id === id);
  return {
    ...query,
    data,
    isGone: query.isGone || (Boolean(query.data) && !data && !query.isFetching),
  };
}
