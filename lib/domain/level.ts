import { getWatchPeriodStart } from './biteTimes';
import type { BiteSummary, CheckIn, Level, Symptom } from './entities';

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

/** Returns the level at the latest `at`. Of two check-ins with equal `at`, the later in `checkIns` counts. */
export function getCurrentLevel(checkIns: Pick<CheckIn, 'at' | 'level'>[]): Level {
  const sortedCheckIns = [...checkIns].sort(
    (first, second) => Date.parse(first.at) - Date.parse(second.at),
  );
  return sortedCheckIns.at(-1)?.level ?? 'green';
}

/** Returns the newest watched bite of the highest level, or the newest of all `bites` (newest first). */
export function findMostUrgentBite(bites: BiteSummary[], now: Date): BiteSummary | undefined {
  const watchPeriodStart = getWatchPeriodStart(now);
  const watchedBites = bites.filter(({ bittenAt }) => bittenAt >= watchPeriodStart);
  return (
    watchedBites.find(({ currentLevel }) => currentLevel === 'red') ??
    watchedBites.find(({ currentLevel }) => currentLevel === 'yellow') ??
    bites[0]
  );
}
