import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { createCatalogueSearch } from './search.js';

const entry = (id, parentId, nameKo, nameEn, ...searchWords) => ({
  id,
  parentId,
  nameKo,
  nameEn,
  searchWords,
});

const search = createCatalogueSearch([
  entry('cleaning', null, '청소', 'Cleaning'),
  entry('maid', 'cleaning', '가사 도우미', 'Housekeeping'),
  entry('mould', 'cleaning', '곰팡이 제거', 'Mould removal', '청소'),
  entry('stairs', 'cleaning', '계단 청소', 'Stairwell cleaning'),
  entry('home', null, '주거', 'Home'),
  entry('move', 'home', '이사', 'Moving'),
  entry('drain', 'home', '하수구', 'Drains', '막혔어요', '물이 안 내려가요'),
  entry('tv', 'home', 'TV 설치', 'TV mounting', '반사 방지'),
]);
const find = (query) => search(query).map(({ id }) => id);

test("ranks a name above a search word above a parent's name", () => {
  assert.deepEqual(find('청소'), ['stairs', 'mould', 'maid']);
});

test('a rare word outweighs a common one', () => {
  assert.equal(find('청소 곰팡이')[0], 'mould');
});

test('an empty query finds nothing', () => {
  for (const query of ['', '  ', '?!', '🙂']) assert.deepEqual(find(query), []);
});

test('case, spacing, width and decomposed Hangul make no difference', () => {
  for (const query of ['TV 설치', 'tv설치', ' ＴＶ　설치 ', 'tv 설치'.normalize('NFD')]) {
    assert.deepEqual(find(query), ['tv'], query);
  }
});

test('reads initial consonants, also where the keyboard has joined two', () => {
  assert.deepEqual(find('ㄱㅍㅇ'), ['mould']);
  assert.deepEqual(find('ㅄㅂㅈ'), ['tv']);
});

test('reads a half-typed last syllable', () => {
  for (const query of ['하ㅅ', '핫', '하숙', '하수ㄱ'])
    assert.deepEqual(find(query), ['drain'], query);
});

test('sees through particles, endings and missing spaces', () => {
  for (const query of ['하수구에서', '막혀요', '막혔는데', '우리집하수구', '하수구견적부탁해요']) {
    assert.deepEqual(find(query), ['drain'], query);
  }
});

test('forgives one slip in a long word, but guesses at no short one', () => {
  assert.deepEqual(find('곰펑이'), ['mould']);
  assert.deepEqual(find('housekeping'), ['maid']);
  assert.deepEqual(find('이서'), []);
});

test('finds no word in the middle of another, and none by one letter of a sentence', () => {
  assert.deepEqual(find('고양이사료'), []);
  assert.deepEqual(find('이 물 맛있다'), []);
});

test('any text gives a list without repeats, the same in NFD', () => {
  const piece = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.constantFrom('청소', 'ㅄ', 'ㅘ', '이사 ', '.*'),
  );
  const query = fc.array(piece, { maxLength: 40 }).map((pieces) => pieces.join(''));
  const holds = (text) => {
    const ids = find(text);
    assert.equal(new Set(ids).size, ids.length);
    assert.deepEqual(find(text.normalize('NFD')), ids);
  };
  fc.assert(fc.property(query, holds), { seed: 1, numRuns: 200 });
});
