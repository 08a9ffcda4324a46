import { isWatched } from './biteTimes';
import type { BiteSummary, Level, Symptom } from './entities';
import { recordTime, type RecordedTime, type Time } from './recordedTime';

export const RED_RASH_DIAMETER_CM = 5;

export function isRedSymptom({ code, severity, rashDiameterCm }: Symptom): boolean {
  return (
    severity === 3 ||
    (code === 'fever' && severity >= 2) ||
    (code === 'expanding_rash' && (rashDiameterCm ?? 0) >= RED_RASH_DIAMETER_CM) ||
    code === 'stiff_neck' ||
    code === 'facial_weakness'
  );
}

export function computeLevel(symptoms: Symptom[]): Level {
  if (symptoms.some(isRedSymptom)) {
    return 'red';
  }
  return symptoms.length > 0 ? 'yellow' : 'green';
}

/** `checkIns` is in time order. One in the future, left by a clock that was ahead, does not count. */
export function findLatestCheckIn<Entry extends RecordedTime>(
  checkIns: Entry[],
  now: Time,
): Entry | undefined {
  const latestTime = recordTime(now).at;
  return checkIns.findLast(({ at }) => at <= latestTime);
}

/** Returns the newest watched bite of the highest level, or the newest of all `bites` (newest first). */
export function findMostUrgentBite(bites: BiteSummary[], now: Date): BiteSummary | undefined {
  const watchedBites = bites.filter((bite) => isWatched(bite, now));
  return (
    watchedBites.find(({ currentLevel }) => currentLevel === 'red') ??
    watchedBites.find(({ currentLevel }) => currentLevel === 'yellow') ??
    bites[0]
  );
}
