import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import samples from '../test/typed-input.json' with { type: 'json' };
import { REFUSALS } from './refusals.js';
import {
  formatPhone,
  readDay,
  readNumber,
  readPhone,
  readRegNumber,
  readWon,
} from './typedInput.js';

const READERS = { phone: readPhone, won: readWon, date: readDay };

for (const [kind, read] of Object.entries(READERS)) {
  test(`reads a ${kind} however it is typed, or says why not`, () => {
    for (const [typed, meaning] of samples[kind]) {
      const { value, error } = read(typed);
      assert.equal(value ?? null, meaning, JSON.stringify(typed));
      assert.equal(error in REFUSALS, meaning === null);
    }
  });
}

test('names the cause when a price could mean two things', () => {
  for (const typed of ['15만5', '1억 2천', '150.000', '15 30']) {
    assert.deepEqual(readWon(typed), { error: 'ambiguous_price' }, typed);
  }
  for (const typed of ['10~15만', '10만-15만원']) {
    assert.deepEqual(readWon(typed), { error: 'price_range' }, typed);
  }
  for (const typed of ['15,00', '1.5', '만만', '원', '1만 20000']) {
    assert.ok(readWon(typed).error, typed);
  }
});

test('reads prices in Korean numerals and with grouping spaces', () => {
  assert.equal(readWon('삼십오만 원').value, 350_000);
  assert.equal(readWon('150 000').value, 150_000);
  assert.equal(readWon('1.1만').value, 11_000);
  assert.equal(readWon('15만원'.normalize('NFD')).value, 150_000);
});

test('any amount written in 억 and 만 reads back as itself', () => {
  const amounts = fc.tuple(fc.nat(99), fc.integer({ min: 1, max: 9999 }));
  fc.assert(
    fc.property(amounts, ([eok, man]) => {
      const typed = `${eok ? `${eok}억 ` : ''}${man.toLocaleString('en')}만 원`;
      assert.equal(readWon(typed).value, eok * 1e8 + man * 1e4);
    }),
    { seed: 1 },
  );
});

test('reads a quantity with its own unit only', () => {
  assert.equal(readNumber('３４ 평', '평').value, 34);
  assert.equal(readNumber('1,200').value, 1200);
  assert.equal(readNumber('84㎡', '평').error, 'not_a_number');
});

test('checks a registration number', () => {
  assert.equal(readRegNumber(' 123-45-67891 ').value, '1234567891');
  assert.equal(readRegNumber('123-45-67890').error, 'reg_number_checksum');
  assert.equal(readRegNumber('000-00-00000').error, 'reg_number_checksum');
  assert.equal(readRegNumber('123-45-6789').error, 'reg_number_length');
});

test('shows phone numbers the Korean way', () => {
  assert.equal(formatPhone('+821012345678'), '010-1234-5678');
  assert.equal(formatPhone('+82112345678'), '011-234-5678');
});
