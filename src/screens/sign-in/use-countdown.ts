import { useEffect, useState } from 'react';

const TICK_MS = 1_000;

interface Countdown {
  /** A whole number of seconds. */
  remainingMs: number;
  restartCountdown: () => void;
}

/** Counts by the clock, because timers stop while the user is in their mail app. */
export function useCountdown(durationMs: number): Countdown {
  const [deadline, setDeadline] = useState(() => Date.now() + durationMs);
  const [remainingMs, setRemainingMs] = useState(durationMs);

  useEffect(() => {
    const interval = setInterval(() => {
      const remainingTickCount = Math.max(Math.round((deadline - Date.now()) / TICK_MS), 0);
      setRemainingMs(remainingTickCount * TICK_MS);
      if (remainingTickCount === 0) clearInterval(interval);
    }, TICK_MS);
    return () => clearInterval(interval);
  }, [deadline]);

  function restartCountdown() {
    setDeadline(Date.now() + durationMs);
    setRemainingMs(durationMs);
  }

  return { remainingMs, restartCountdown };
}
