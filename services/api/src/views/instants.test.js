import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { iso } from './instants.js';

test('an instant reads as Date would write it', () => {
  const instants = fc.integer({ min: 0, max: Date.UTC(2200, 0) });
  const isAsDate = (ms) => assert.equal(iso(ms), new Date(ms).toISOString());
  fc.assert(fc.property(instants, isAsDate), { seed: 1, numRuns: 2000 });
  [0, 86_399_999, 86_400_000].forEach(isAsDate);
});
