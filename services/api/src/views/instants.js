import { DAY_MS } from '@ilson/domain';

const padded = (count, digits) =>
  Array.from({ length: count }, (_, number) => String(number).padStart(digits, '0'));

const TWO_DIGITS = padded(60, 2);
const THREE_DIGITS = padded(1000, 3);
const dates = new Map();

function dateOf(day) {
  if (!dates.has(day)) dates.set(day, new Date(day * DAY_MS).toISOString().slice(0, -13));
  return dates.get(day);
}

/**
 * Stored instants are milliseconds; the API's are ISO 8601. This gives what `toISOString` gives,
 * which is slow enough to show on a page with a hundred of them.
 */
export function iso(ms) {
  if (ms === null) return null;
  const day = Math.floor(ms / DAY_MS);
  const time = ms - day * DAY_MS;
  const hours = TWO_DIGITS[Math.floor(time / 3_600_000)];
  const minutes = TWO_DIGITS[Math.floor(time / 60_000) % 60];
  const seconds = TWO_DIGITS[Math.floor(time / 1000) % 60];
  return `${dateOf(day)}${hours}:${minutes}:${seconds}.${THREE_DIGITS[time % 1000]}Z`;
}
