// Values derived from the surrounding check-in form. A component renders only when its value changes.
import { useWatch } from 'react-hook-form';

import { hasAnySymptom, listIncludedBiteIds } from '@/lib/domain/checkInFormValues';
import type { CheckInFormValues } from '@/lib/domain/checkInSchema';
import type { Bite } from '@/lib/domain/entities';
import { getEpochDay, type Time } from '@/lib/domain/recordedTime';
import { useCurrentTime } from '@/lib/hooks/useCurrentTime';

export function useCheckInTime(): { time: Time; now: Date; isToday: boolean } {
  const now = useCurrentTime();
  const time = useWatch<CheckInFormValues, 'at'>({ name: 'at' }) ?? now;
  return { time, now, isToday: getEpochDay(time) === getEpochDay(now) };
}

export function useIncludedBites(listedBites: Bite[]): Bite[] {
  const biteIds = useWatch({
    compute: ({ bites }: CheckInFormValues) => listIncludedBiteIds(bites),
  });
  return listedBites.filter(({ id }) => biteIds.includes(id));
}

export function useHasSymptoms(): boolean {
  return useWatch({ compute: hasAnySymptom });
}
