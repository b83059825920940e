import { useEffect, useState } from 'react';

const PAUSE_MS = 300;

/** `value` once it has stopped changing, so that typing makes one request and not one a letter. */
export function useSettledValue(value) {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return settled;
}
