import { useEffect, useState } from 'react';

/** The phone's clock, for figures that count on between snapshots. */
export function useClock(everyMs = 1000): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);
  return now;
}
