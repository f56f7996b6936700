// Bad values as JSON text, since JSON.stringify cannot write some of them.
import fc from 'fast-check';

const asJson = (value) => JSON.stringify(value);
const nested = (depth) => '['.repeat(depth) + ']'.repeat(depth);

/** No field takes any of these. */
export const NEVER_VALID = ['[[1]]', '1e999', '-1e999', asJson('가'.repeat(2001)), nested(10_000)];

const ODD_TEXTS = [
  '',
  '\0',
  // Long enough to pass as a description, so that it reaches the database.
  `NUL \0, lone \ud800 \udfff, '"; -- %_\\ $1 <b>끝까지 그대로</b> 😀`,
  '__proto__',
  'constructor',
  '9'.repeat(30),
  '0000-00-00',
  '9999-12-31',
  'f'.repeat(34),
];

const ODD_VALUES = [
  null,
  true,
  -1,
  0.5,
  2 ** 31,
  2 ** 53,
  1e308,
  [],
  [null],
  { length: 1, toString: 1 },
];

const anything = fc.oneof(fc.jsonValue({ maxDepth: 2 }), fc.string({ unit: 'binary' }));

/** Some field may take any of these. Each `seed` adds a few of its own. */
export const oddValues = (seed) =>
  [...ODD_TEXTS, ...ODD_VALUES, ...fc.sample(anything, { seed, numRuns: 3 })].map(asJson);

/** Pieces of a URL, already encoded, or encoded wrongly. */
export const BAD_URL_PARTS = [
  ...ODD_TEXTS.filter(Boolean).map((text) => encodeURIComponent(text.toWellFormed())),
  '%ED%A0%80',
  '%zz',
  '-1',
  '1e3',
  '2147483648',
  'a'.repeat(5000),
];

/** Bodies that are not a JSON object at all. */
export const BAD_BODIES = [
  '{',
  '"text"',
  '[]',
  '7',
  '{"__proto__":{"isAdmin":true}}',
  nested(30_000),
];

/** The path to every value in `value`, containers included. */
export const pathsIn = (value) =>
  value !== null && typeof value === 'object'
    ? Object.entries(value).flatMap(([key, inner]) => [
        [key],
        ...pathsIn(inner).map((rest) => [key, ...rest]),
      ])
    : [];

/** `value` as JSON text, with `json` in place of what is at `path`. */
export function replaceAt(value, path, json) {
  const copy = structuredClone(value);
  path.slice(0, -1).reduce((inner, key) => inner[key], copy)[path.at(-1)] = '<here>';
  return asJson(copy).replace('"<here>"', () => json);
}
