import * as fc from 'fast-check';
import { cursorOf, hasGap, merge } from './merge.js';

const run = (from, to) => Array.from({ length: to - from + 1 }, (_, at) => ({ seq: from + at }));

test('any order and any repeats end as the same list, and the cursor never passes a gap', () => {
  const seqs = run(11, 30).map(({ seq }) => seq);
  const arrivals = fc.shuffledSubarray([...seqs, ...seqs], { minLength: seqs.length * 2 });
  fc.assert(
    fc.property(arrivals, (order) => {
      let held = run(8, 10);
      order.forEach((seq, index) => {
        held = merge(held, [{ seq }]);
        const firstMissing = seqs.find((wanted) => !order.slice(0, index + 1).includes(wanted));
        expect(cursorOf(held)).toBe((firstMissing ?? 31) - 1);
      });
      expect(held).toEqual(run(8, 30));
    }),
    { seed: 1, numRuns: 50 },
  );
});

test('older messages are kept only if they join on', () => {
  const held = run(10, 12);
  expect(merge(held, run(1, 8))).toBe(held);
  expect(merge(held, run(5, 9))).toEqual(run(5, 12));
  expect([held, [], merge(held, run(14, 14))].map(hasGap)).toEqual([false, false, true]);
});
