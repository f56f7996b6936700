// Left to itself, SQLite syncs its log inside each commit, and the event loop waits for the disk.
// This makes the same system call on Node's thread pool, so only those concerned wait for it.
import { open } from 'node:fs/promises';
import { Refusal } from '@ilson/domain';

/**
 * Takes over the syncing of `handle`'s commits. Whoever commits must call `committed()`, and must
 * let nothing that was written or read leave the process before `synced()` resolves.
 */
export async function syncInBackground(handle) {
  // The log lasts as long as the connection. Its file holds no locks that closing it could drop.
  const log = await open(`${handle.name}-wal`, 'r+');
  // SQLite still syncs around checkpoints, and when the log starts over.
  handle.pragma('synchronous = NORMAL');
  let latest = Promise.resolve();
  let isQueued = false;
  let failure = null;

  async function sync() {
    isQueued = false;
    await log.datasync().catch((cause) => {
      failure = Object.assign(new Refusal('database_unavailable'), { cause });
      throw failure;
    });
  }

  return {
    /** A sync that is under way may have missed this commit, so it shares the next one. */
    committed() {
      if (!isQueued) latest = latest.then(sync);
      isQueued = true;
    },

    synced: () => latest,

    /** The system may drop what it failed to sync, and a later sync would succeed without it. */
    refuseAfterFailure() {
      if (failure) throw failure;
    },

    close: () => Promise.allSettled([latest]).then(() => log.close()),
  };
}
