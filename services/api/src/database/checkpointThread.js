// The thread that checkpoints.js starts.
import { parentPort, workerData } from 'node:worker_threads';
import Sqlite from 'better-sqlite3';

const handle = new Sqlite(workerData, { fileMustExist: true });
handle.pragma('synchronous = FULL');

const COMMANDS = {
  // A passive checkpoint holds up neither readers nor the writer.
  checkpoint() {
    handle.pragma('wal_checkpoint(PASSIVE)');
    parentPort.postMessage('done');
  },

  stop() {
    handle.close();
    parentPort.close();
  },
};

parentPort.on('message', (command) => COMMANDS[command]());
