import { useEffect, useState } from 'react';
import { SECOND } from '../domain/time.js';
import { deviceMillis } from '../store/clock';

/** `[secondsLeft, restart]`, by the clock, since timers stop while the user reads an SMS. */
export function useCountdown(seconds) {
  const [now, setNow] = useState(deviceMillis);
  const [startedAt, setStartedAt] = useState(now);
  const left = Math.max(0, Math.ceil(seconds - Math.max(0, now - startedAt) / SECOND));
  const running = left > 0;

  useEffect(() => {
    if (!running) return undefined;
    const ticker = setInterval(() => setNow(deviceMillis()), SECOND);
    return () => clearInterval(ticker);
  }, [running]);

  return [left, () => setStartedAt(deviceMillis())];
}
