import { MINUTE } from '@safety/core/time';
import { useEffect, useState } from 'react';

/** The time, kept fresh, for "5 minutes ago". */
export function useNow(everyMs = MINUTE / 2): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);
  return now;
}
