import { setTimeout as pause } from 'node:timers/promises';

const WAIT_LIMIT_MS = 30_000;

/** Runs `check` until it stops throwing, and past the limit rethrows what it last threw. */
export async function eventually(check) {
  const deadline = Date.now() + WAIT_LIMIT_MS;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await pause(10);
    }
  }
}
