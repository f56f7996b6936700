import { session } from '../auth/session';
import { accountStorage } from '../device/storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { STORED_KINDS } from '../hooks/keys';

// Android reads at most 2 MB per stored value, and drafts and the outbox need their room too.
const MAX_CHARACTERS = 700_000;

// Raise this when a reply's shape changes: a cache of another version is refetched, not read.
const CACHE_VERSION = '1';

/** Keeps the account itself, then the most recently fetched queries that fit. */
function trimmed({ clientState, ...stamp }) {
  const priority = ({ queryKey, state }) =>
    queryKey[0] === 'me' ? Number.MAX_SAFE_INTEGER : state.dataUpdatedAt;
  let room = MAX_CHARACTERS;
  const queries = clientState.queries
    .map((query) => ({ ...query, state: { ...query.state, ...AS_LOADED } }))
    .sort((a, b) => priority(b) - priority(a))
    .filter((query) => {
      const size = JSON.stringify(query).length;
      if (size > room) return false;
      room -= size;
      return true;
    });
  return { ...stamp, clientState: { queries, mutations: [] } };
}

// What was last seen stays readable even if the refetch after it failed.
const AS_LOADED = { status: 'success', error: null, fetchFailureReason: null };

/** TanStack's `persistOptions` for one account. */
export function storedCacheOf(userId) {
  const storage = accountStorage(userId);
  const persister = createAsyncStoragePersister({
    key: 'cache',
    serialize: trimmed,
    deserialize: (cache) => cache,
    storage: {
      getItem: storage.get,
      removeItem: storage.remove,
      // Writes are throttled, so one can come due after sign-out has cleared the device.
      setItem: (name, cache) => session.current()?.userId === userId && storage.set(name, cache),
    },
  });
  return {
    persister,
    buster: CACHE_VERSION,
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ queryKey, state }) =>
        STORED_KINDS.includes(queryKey[0]) && state.data !== undefined,
    },
  };
}
