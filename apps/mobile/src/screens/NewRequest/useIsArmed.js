import { useEffect, useState } from 'react';

const DOUBLE_TAP_MS = 350;

/** False for a moment, so that the second half of a double tap misses a button that just appeared. */
export function useIsArmed() {
  const [isArmed, setIsArmed] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsArmed(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return isArmed;
}
