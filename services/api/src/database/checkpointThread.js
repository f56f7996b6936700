// The thread that checkpoints.js starts.
import { fdatasyncSync } from 'node:fs';
import { parentPort, workerData } from 'node:worker_threads';
import Sqlite from 'better-sqlite3';

const SYNC_EVERY_MS = 500;

const handle = new Sqlite(workerData.name, { fileMustExist: true });
handle.pragma('synchronous = FULL');
let syncedAt = 0;

/** SQLite syncs its copies only once it has caught up. The writer would then wait for them all. */
function syncCopies() {
  fdatasyncSync(workerData.descriptor);
  syncedAt = performance.now();
}

const COMMANDS = {
  // A passive checkpoint holds up neither readers nor the writer.
  checkpoint() {
    handle.pragma('wal_checkpoint(PASSIVE)');
    if (performance.now() - syncedAt > SYNC_EVERY_MS) syncCopies();
    parentPort.postMessage('done');
  },

  stop() {
    handle.close();
    parentPort.close();
  },
};

parentPort.on('message', (command) => COMMANDS[command]());
