import { useEffect, useReducer } from 'react';

import { useDependencies } from './useDependencies';
import { useForegroundEffect } from './useForegroundEffect';

const UPDATE_INTERVAL_MS = 60_000;

/** Reads the clock on each render, so that no new record lies in its future, and renders every minute. */
export function useCurrentTime(): Date {
  const { getCurrentTime } = useDependencies();
  const [, forceRender] = useReducer((renderCount: number) => renderCount + 1, 0);

  useForegroundEffect(forceRender);
  useEffect(() => {
    const intervalId = setInterval(forceRender, UPDATE_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);

  return getCurrentTime();
}
