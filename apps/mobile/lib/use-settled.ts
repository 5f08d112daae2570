import { useEffect, useState } from 'react';

const DOUBLE_TAP_MS = 500;

/** False until `shown` has been on the screen for longer than a double tap takes. */
export function useSettled(shown: string): boolean {
  const [settled, setSettled] = useState<string | null>(null);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(shown), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [shown]);
  return settled === shown;
}
