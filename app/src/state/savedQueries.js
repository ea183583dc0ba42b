import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { z } from 'zod';
import { version } from '../../package.json';
import { currentAccount } from './session';

const MOST_SAVED = 80;

const savedShape = z.looseObject({
  clientState: z.object({
    queries: z.array(z.looseObject({ queryKey: z.array(z.unknown()), state: z.looseObject({}) })),
  }),
});

function trimmed({ queryKey, queryHash, queryType, state }) {
  const { pages, pageParams } = state.data ?? {};
  const data = pages
    ? { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) }
    : state.data;
  return {
    queryKey,
    queryHash,
    queryType,
    state: { data, dataUpdatedAt: state.dataUpdatedAt, status: 'success', error: null },
  };
}

// Android's storage is small, so only the newest queries and each list's first page are kept.
function trim({ clientState, ...rest }) {
  const newest = [...clientState.queries].sort(
    (a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt,
  );
  return { ...rest, clientState: { queries: newest.slice(0, MOST_SAVED).map(trimmed) } };
}

/** Keeps an account's last loaded data readable across restarts, even if its last reload failed. */
export const savedQueriesOf = (account) => ({
  buster: version,
  maxAge: Infinity,
  dehydrateOptions: {
    shouldDehydrateQuery: ({ state, meta }) => state.data !== undefined && !meta?.isFleeting,
  },
  persister: createAsyncStoragePersister({
    key: 'seen/queries',
    throttleTime: 300,
    serialize: trim,
    deserialize: (saved) => saved,
    storage: {
      getItem: (name) => account.storage.read(name, savedShape),
      setItem: (name, saved) => account === currentAccount() && account.storage.write(name, saved),
      removeItem: account.storage.remove,
    },
  }),
});
