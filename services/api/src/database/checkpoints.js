// A commit is durable once SQLite's log is synced. Copying the log into the database, a checkpoint,
// means scattered writes and another sync, so a thread does it while the server goes on serving.
import { closeSync, openSync } from 'node:fs';
import { Worker } from 'node:worker_threads';

const THREAD = new URL('checkpointThread.js', import.meta.url);
const DELAY_MS = 50;

// The log starts over only when all of it has been copied, which the thread never achieves while
// writes keep coming. At this length the writer copies the little that is left.
const MAX_LOG_PAGES = 32_000;

/** @returns `{request, stop}`. Call `request` after each commit, and `stop` after closing `handle`. */
export function checkpointInBackground(handle) {
  handle.pragma(`wal_autocheckpoint = ${MAX_LOG_PAGES}`);
  let timer = null;
  let isWanted = false;
  // Closing this drops every lock that the process has on the database, so it outlasts both handles.
  const descriptor = openSync(handle.name, 'r+');
  const workerData = { name: handle.name, descriptor };
  const thread = new Worker(THREAD, { workerData, execArgv: [] });
  const exited = new Promise((resolve) => thread.on('exit', resolve));
  // Nothing is lost with the thread: the log keeps every commit, and the writer then copies it all.
  thread.on('error', (error) => process.emitWarning(error));

  function request() {
    isWanted = true;
    timer ??= setTimeout(() => {
      isWanted = false;
      thread.postMessage('checkpoint');
    }, DELAY_MS);
  }

  // The delay runs from the end of a checkpoint, so that the writer gets its chance on a slow disk.
  thread.on('message', () => {
    timer = null;
    if (isWanted) request();
  });

  return {
    request,

    async stop() {
      isWanted = false;
      clearTimeout(timer);
      thread.postMessage('stop');
      await exited;
      closeSync(descriptor);
    },
  };
}
