import { setImmediate as nextTurn } from 'node:timers/promises';

/**
 * Gathers the work that arrives in one turn of the event loop, to be run together.
 * @param runTogether takes up to `maxSize` works, and resolves to a promise for each one's result.
 *   The next batch does not wait for those.
 * @returns `{add(work), drained()}`
 */
export function createBatches(maxSize, runTogether) {
  const waiting = [];
  let draining = null;

  async function drain() {
    while (waiting.length > 0) {
      await nextTurn();
      const batch = waiting.splice(0, maxSize);
      try {
        const results = await runTogether(batch.map(({ work }) => work));
        batch.forEach(({ resolve }, at) => resolve(results[at]));
      } catch (error) {
        for (const { reject } of batch) reject(error);
      }
    }
    draining = null;
  }

  const add = (work) =>
    new Promise((resolve, reject) => {
      waiting.push({ work, resolve, reject });
      draining ??= drain();
    });

  return { add, drained: () => draining };
}
