import assert from 'node:assert/strict';
import { test } from 'node:test';
import { matchesPro } from './matching.js';
import { nearestRegion } from './nearestRegion.js';
import { absorbChildRegions, childRegions, regionLabel, regionName } from './regions.js';

test('names regions as people say them', () => {
  assert.equal(regionLabel('41135', 'ko'), '경기 성남시 분당구');
  assert.equal(regionLabel('11440', 'en'), 'Mapo-gu, Seoul');
  assert.equal(
    childRegions(null)
      .map(({ code }) => regionName(code, 'ko'))
      .join(' '),
    '서울 경기 인천 부산 대구 대전 울산 세종 강원 충북 충남 전북 전남광주 경북 경남 제주',
  );
});

test('a parent absorbs its children', () => {
  const picked = ['41135', '41', '11440', 'online', '11440'];
  assert.deepEqual(absorbChildRegions(picked), ['41', '11440', 'online']);
});

test('a request matches pros of its service whose regions hold it', () => {
  const matches = (regionCode, regionCodes, subcategoryId = 'a') =>
    matchesPro({ subcategoryId, regionCode }, { subcategoryIds: ['a'], regionCodes });
  assert.ok(matches('41135', ['41130']));
  assert.ok(matches('online', ['online']));
  assert.ok(!matches('online', ['11']));
  assert.ok(!matches('41135', ['11']));
  assert.ok(!matches('41135', ['41'], 'b'));
});

test('finds the district around a position, and none abroad', () => {
  assert.equal(nearestRegion({ latitude: 37.5563, longitude: 126.9084 }), '11440');
  assert.equal(nearestRegion({ latitude: 35.68, longitude: 139.76 }), null);
});
