import { SECOND } from '@safety/core/time';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';

/** Counts whole seconds down, then acts, unless it is cancelled or unmounted. `left` is null when idle. */
export function useCountdown(seconds: number, onDone: () => void) {
  const [left, setLeft] = useState<number | null>(null);
  const finish = useEffectEvent(onDone);
  useEffect(() => {
    if (left === null) return;
    const timer = setTimeout(() => {
      setLeft(left > 1 ? left - 1 : null);
      if (left <= 1) finish();
    }, SECOND);
    return () => clearTimeout(timer);
  }, [left]);
  const start = useCallback(() => setLeft(seconds), [seconds]);
  const cancel = useCallback(() => setLeft(null), []);
  return { left, start, cancel };
}
