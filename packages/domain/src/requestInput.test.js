import assert from 'node:assert/strict';
import { test } from 'node:test';
import { toggleChoice } from './conditions.js';
import { validateRequest } from './requestInput.js';

const extras = {
  key: 'extras',
  type: 'multi',
  options: [
    { value: 'fridge' },
    { value: 'none', exclusive: true },
    { value: 'old', retired: true },
  ],
};
const subcategory = {
  parentId: 'cleaning',
  place: 'site',
  conditionSchema: [
    { key: 'rooms', type: 'number', min: 0, max: 10, required: true, unit: { ko: '개' } },
    { key: 'empty', type: 'boolean', required: true },
    { key: 'left', type: 'text', required: true, showIf: { key: 'empty', in: [false] } },
    extras,
    { key: 'big', type: 'boolean', required: true, showIf: { key: 'extras', in: ['fridge'] } },
  ],
};
// 00:30 on 1 March in Seoul, and still February in most of the world.
const now = Date.parse('2027-02-28T15:30:00Z');
const draft = {
  subcategoryId: 'cleaning.move-in',
  regionCode: '11440',
  scheduleType: 'date',
  dateFrom: '2027-03-01',
  conditions: { rooms: 0, empty: true },
  description: '가'.repeat(20),
};
const check = (change) => validateRequest({ ...draft, ...change }, { subcategory, now });
const answer = (conditions) => check({ conditions: { ...draft.conditions, ...conditions } });

test('takes today in Seoul, and stores a single date as both ends', () => {
  const { data, problems } = check({ dateTo: '2027-05-05' });
  assert.deepEqual(problems, {});
  assert.deepEqual([data.dateFrom, data.dateTo], ['2027-03-01', '2027-03-01']);
});

test('names each bad field', () => {
  const cases = [
    [{ dateFrom: '2027-02-28' }, { dateFrom: 'date_in_past' }],
    [{ scheduleType: 'range', dateTo: '2027-02-01' }, { dateTo: 'dates_reversed' }],
    [{ scheduleType: 'range' }, { dateTo: 'required' }],
    [{ regionCode: '41130' }, { regionCode: 'region_too_broad' }],
    [{ regionCode: 'online' }, { regionCode: 'online_not_offered' }],
    [{ regionCode: null }, { regionCode: 'required' }],
    [{ photoKeys: [...'abcdefghijk'] }, { photoKeys: 'too_many' }],
    [{ description: '입주청소견적부탁해요'.normalize('NFD') }, { description: 'too_short' }],
    [{ description: '😀'.repeat(1001) }, { description: 'too_long' }],
    [{ description: '😀'.repeat(1000) }, {}],
  ];
  for (const [change, problems] of cases) assert.deepEqual(check(change).problems, problems);
});

test('asks a revealed question, and drops the answer to a hidden one', () => {
  assert.deepEqual(answer({ empty: false }).problems, { 'conditions.left': 'required' });
  assert.deepEqual(answer({ extras: ['fridge'] }).problems, { 'conditions.big': 'required' });
  assert.deepEqual(answer({ left: '소파', stray: 1 }).data.conditions, draft.conditions);
});

test('checks each answer against its question', () => {
  assert.equal(answer({ rooms: '3개' }).data.conditions.rooms, 3);
  const cases = [
    ['rooms', 11, 'too_big'],
    ['rooms', 1.5, 'not_whole_number'],
    ['rooms', ' ', 'required'],
    ['empty', 'yes', 'invalid'],
    ['extras', ['old'], 'unknown_option'],
    ['extras', ['none', 'fridge'], 'exclusive_option'],
  ];
  for (const [key, value, error] of cases) {
    assert.equal(answer({ [key]: value }).problems[`conditions.${key}`], error);
  }
});

test('"none" and the other choices clear each other', () => {
  assert.deepEqual(toggleChoice(extras, ['fridge'], 'none'), ['none']);
  assert.deepEqual(toggleChoice(extras, ['none'], 'fridge'), ['fridge']);
  assert.deepEqual(toggleChoice(extras, ['fridge'], 'fridge'), []);
});
