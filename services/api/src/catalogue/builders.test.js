import assert from 'node:assert/strict';
import { test } from 'node:test';
import { validateConditions } from '@ilson/domain';
import { many, none, one, other, unsure } from './builders.js';

const pests = { ant: '개미 | Ants', moth: '나방 | Moths' };
const pest = one('pest', '벌레 | Pest', '어떤 벌레인가요? | Which pest?', {
  ...pests,
  other,
  unsure,
});

const problemsWith = (question, answer) =>
  validateConditions([question.field], { pest: answer }).problems;

test('changing a shared question leaves the original as it was', () => {
  const before = structuredClone(pest.field);
  pest.optional().card().retiredOptions('ant');
  assert.deepEqual(pest.field, before);
});

test('"none" cannot be picked along with something', () => {
  const seen = many('pest', '벌레 | Pests', '무엇을 보셨나요? | What did you see?', {
    ...pests,
    none,
  });
  assert.deepEqual(problemsWith(seen, ['ant', 'moth']), {});
  assert.deepEqual(problemsWith(seen, ['ant', 'none']), { 'conditions.pest': 'exclusive_option' });
});

test('a retired option keeps its label for old requests, but is refused in new ones', () => {
  const changed = pest.retiredOptions('moth');
  assert.equal(changed.field.options[1].label.ko, '나방');
  assert.deepEqual(problemsWith(changed, 'moth'), { 'conditions.pest': 'unknown_option' });
  assert.deepEqual(problemsWith(changed, 'ant'), {});
});

test('a retired question is no longer required', () => {
  assert.deepEqual(problemsWith(pest, undefined), { 'conditions.pest': 'required' });
  assert.deepEqual(problemsWith(pest.retired(), undefined), {});
});
