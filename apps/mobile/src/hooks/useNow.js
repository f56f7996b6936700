import { useSyncExternalStore } from 'react';

const TICK_MS = 30_000;

let now = Date.now();

function subscribe(listener) {
  const timer = setInterval(listener, TICK_MS);
  return () => clearInterval(timer);
}

function readClock() {
  // React needs the same answer throughout one render.
  if (Math.abs(Date.now() - now) > 1000) now = Date.now();
  return now;
}

/** The time in milliseconds, moving on often enough for countdowns in minutes. */
export const useNow = () => useSyncExternalStore(subscribe, readClock);
