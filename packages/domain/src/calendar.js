import { DAY_MS, HOUR_MS } from './limits.js';

// Korea keeps no summer time, so a fixed offset is exact and needs no time zone data.
const SEOUL_OFFSET_MS = 9 * HOUR_MS;

/** Milliseconds, from milliseconds, a Date or an ISO string. */
export const toMs = (instant) => (typeof instant === 'number' ? instant : +new Date(instant));

const seoulStamp = (instant) => new Date(toMs(instant) + SEOUL_OFFSET_MS).toISOString();

/** The `YYYY-MM-DD` that calendars in Seoul show at this instant. */
export const seoulDay = (instant) => seoulStamp(instant).slice(0, 10);

/** The `HH:mm` that clocks in Seoul show at this instant. */
export const seoulTime = (instant) => seoulStamp(instant).slice(11, 16);

export const startOfSeoulDay = (day) => Date.parse(day) - SEOUL_OFFSET_MS;

export const endOfSeoulDay = (day) => startOfSeoulDay(day) + DAY_MS;

export const shiftDay = (day, days) => seoulDay(startOfSeoulDay(day) + days * DAY_MS);

export function isCalendarDay(day) {
  if (!/^\d{4}-\d\d-\d\d$/.test(day)) return false;
  const start = startOfSeoulDay(day);
  // Date.parse rolls 30 February over into March.
  return !Number.isNaN(start) && seoulDay(start) === day;
}
