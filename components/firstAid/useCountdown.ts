import { millisecondsInSecond } from 'date-fns/constants';
import { useEffect, useState } from 'react';

import type { HandsFreeStatus } from '@/lib/services/handsFree';

/** Counts a waiting `status` down in the calling component, so that no illustration renders each second. */
export function useCountdown(status: HandsFreeStatus): number {
  const [elapsed, setElapsed] = useState({ status, seconds: 0 });

  useEffect(() => {
    if (status.phase !== 'waiting') {
      return;
    }
    let seconds = 0;
    const intervalId = setInterval(() => {
      seconds += 1;
      setElapsed({ status, seconds });
    }, millisecondsInSecond);
    return () => clearInterval(intervalId);
  }, [status]);

  const elapsedSeconds = elapsed.status === status ? elapsed.seconds : 0;
  return status.phase === 'waiting' ? status.waitSeconds - elapsedSeconds : 0;
}
