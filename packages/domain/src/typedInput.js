// Readers for values as people type or paste them. Each returns `{value}` or `{error}`.
import { isCalendarDay } from './calendar.js';
import { cleanText } from './text.js';

// NFKC narrows full-width digits and turns the vowel ㅡ, often typed for a hyphen, into U+1173.
const narrow = (typed) => cleanText(typed).normalize('NFKC');
const SEPARATORS = /[\s.()\-\u2010-\u2015\u2212\u1173]/g;

/** A Korean mobile number, as E.164. */
export function readPhone(typed) {
  const compact = narrow(typed).replace(SEPARATORS, '');
  if (!compact) return { error: 'required' };
  const national = /^(?:\+?820?|0)(\d+)$/.exec(compact)?.[1];
  if (national && /^(10\d{8}|1[16-9]\d{7,8})$/.test(national)) return { value: `+82${national}` };
  const isLandlineOrForeign = national ? /^[2-9]/.test(national) : /^\+\d+$/.test(compact);
  return { error: isLandlineOrForeign ? 'not_korean_mobile' : 'invalid_phone' };
}

/** `+821012345678` → `010-1234-5678` */
export const formatPhone = (e164) => e164.replace(/^\+82(\d\d)(\d+)(\d{4})$/, '0$1-$2-$3');

export function readSmsCode(typed) {
  const value = narrow(typed).replace(SEPARATORS, '');
  return /^\d{6}$/.test(value) ? { value } : { error: 'wrong_code' };
}

const GROUPED_NUMBER = /^(\d+|\d{1,3}(,\d{3})+)(\.\d+)?$/;

/** A plain quantity such as `1,200` or `2.5`, with or without its `unit` after it. */
export function readNumber(typed, unit = '') {
  const compact = narrow(typed).replace(/\s/g, '');
  const suffix = narrow(unit).replace(/\s/g, '');
  const digits = suffix && compact.endsWith(suffix) ? compact.slice(0, -suffix.length) : compact;
  if (!compact) return { error: 'required' };
  if (!GROUPED_NUMBER.test(digits.replace(/^-/, ''))) return { error: 'not_a_number' };
  return { value: Number(digits.replace(/,/g, '')) };
}

const WON_UNITS = [
  ['억', 100_000_000],
  ['만', 10_000],
  ['천', 1000],
  ['백', 100],
  ['십', 10],
];
const KOREAN_DIGITS = '일이삼사오육칠팔구';

/** Splits on the largest unit present: `2천만` is (2천) × 만. NaN when it is no amount. */
function koreanAmount(text, units = WON_UNITS) {
  if (units.length === 0) {
    if (text.length === 1 && KOREAN_DIGITS.includes(text)) return KOREAN_DIGITS.indexOf(text) + 1;
    return GROUPED_NUMBER.test(text) ? Number(text.replace(/,/g, '')) : NaN;
  }
  const [[unit, size], ...smaller] = units;
  const at = text.indexOf(unit);
  if (at === -1) return koreanAmount(text, smaller);
  const [head, tail] = [text.slice(0, at), text.slice(at + 1)];
  const rest = tail ? koreanAmount(tail, smaller) : 0;
  return rest < size ? (head ? koreanAmount(head, smaller) : 1) * size + rest : NaN;
}

// In speech "15만 5" means 155,000 and "1억 2천" means 120,000,000; to the letter they do not.
const DROPPED_LAST_UNIT = /(만\d{1,2}|억[^만]+)$/;

/** Whole won, from digits or Korean units: `15만 5천 원` → 155000. */
export function readWon(typed) {
  const text = narrow(typed);
  const amount = text.replace(/\s/g, '').replace(/^(₩|\\|KRW)|(원정?|won|KRW)$/gi, '');
  if (!text) return { error: 'required' };
  if (/^[^-~]+[-~∼〜]/.test(amount)) return { error: 'price_range' };
  if (DROPPED_LAST_UNIT.test(amount) || /^\d+\.\d{3}$/.test(amount) || /\d \d{1,2}\b/.test(text)) {
    return { error: 'ambiguous_price' };
  }
  const exact = koreanAmount(amount);
  const value = Math.round(exact);
  return Math.abs(exact - value) < 1e-4 ? { value } : { error: 'invalid_price' };
}

/** A calendar day, as `YYYY-MM-DD`. */
export function readDay(typed) {
  const text = narrow(typed);
  if (!text) return { error: 'required' };
  const parts =
    /^(\d{4})(\d\d)(\d\d)$/.exec(text) ??
    /^(\d{4}) ?[-./년 ] ?(\d\d?) ?[-./월 ] ?(\d\d?) ?[.일]?$/.exec(text);
  if (!parts) return { error: 'ambiguous_date' };
  const value = `${parts[1]}-${parts[2].padStart(2, '0')}-${parts[3].padStart(2, '0')}`;
  return isCalendarDay(value) ? { value } : { error: 'invalid_date' };
}

const CHECKSUM_WEIGHTS = [1, 3, 7, 1, 3, 7, 1, 3, 5];

/** The tenth digit of a business registration number, from its first nine. */
export function regNumberCheckDigit(digits) {
  const weighted = CHECKSUM_WEIGHTS.reduce((sum, weight, at) => sum + weight * digits[at], 0);
  return (10 - ((weighted + Math.floor((digits[8] * 5) / 10)) % 10)) % 10;
}

/** A business registration number, as ten digits. */
export function readRegNumber(typed) {
  const value = narrow(typed).replace(SEPARATORS, '');
  if (!value) return { error: 'required' };
  if (!/^\d{10}$/.test(value)) return { error: 'reg_number_length' };
  const isValid = Number(value) > 0 && regNumberCheckDigit(value) === Number(value[9]);
  return isValid ? { value } : { error: 'reg_number_checksum' };
}

/** `1234567891` → `123-45-67891` */
export const formatRegNumber = (digits) => digits.replace(/^(\d{3})(\d\d)/, '$1-$2-');
