import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';

import { playCountdownHaptic } from '@/lib/haptics';

export const SELF_TIMER_SECONDS = 5;

interface SelfTimer {
  /** Null while the timer is not running. */
  remainingSeconds: number | null;
  startTimer: () => void;
  stopTimer: () => void;
}

/** Counts down with one vibration a second, then calls `onElapsed`. Leaving the app stops it. */
export function useSelfTimer(onElapsed: () => void): SelfTimer {
  const [remainingSeconds, setRemainingSeconds] = useState<number | null>(null);
  const handleElapsed = useEffectEvent(onElapsed);

  useEffect(() => {
    if (remainingSeconds === null) {
      return undefined;
    }
    playCountdownHaptic();
    const timeout = setTimeout(() => {
      if (remainingSeconds > 1) {
        setRemainingSeconds(remainingSeconds - 1);
      } else {
        setRemainingSeconds(null);
        handleElapsed();
      }
    }, 1000);
    const subscription = AppState.addEventListener('change', () => setRemainingSeconds(null));
    return () => {
      clearTimeout(timeout);
      subscription.remove();
    };
  }, [remainingSeconds]);

  return {
    remainingSeconds,
    startTimer: () => setRemainingSeconds(SELF_TIMER_SECONDS),
    stopTimer: () => setRemainingSeconds(null),
  };
}
