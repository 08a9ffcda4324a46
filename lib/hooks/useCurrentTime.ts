import { useEffect, useState } from 'react';

import { useDependencies } from './useDependencies';
import { useForegroundEffect } from './useForegroundEffect';

const UPDATE_INTERVAL_MS = 60_000;

/** The time for display. Rules that run on save read `getCurrentTime` themselves. */
export function useCurrentTime(): Date {
  const { getCurrentTime } = useDependencies();
  const [now, setNow] = useState(getCurrentTime);

  useForegroundEffect(() => setNow(getCurrentTime()));
  useEffect(() => {
    const intervalId = setInterval(() => setNow(getCurrentTime()), UPDATE_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [getCurrentTime]);

  return now;
}
