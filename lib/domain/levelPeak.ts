import { LEVELS, type CheckInDetail, type Level, type Symptom } from './entities';
import { groupBy } from './groupBy';
import type { RecordedTime } from './recordedTime';

/** Describes the check-ins that have a bite's highest level. */
export interface LevelPeak {
  level: Level;
  firstAt: RecordedTime;
  lastAt: RecordedTime;
  checkInCount: number;
  /** Each symptom once, with its highest severity and diameter, the most severe first. */
  symptoms: Symptom[];
}

function mergeSymptoms(first: Symptom, second: Symptom): Symptom {
  const diameters = [first, second].flatMap(({ rashDiameterCm }) => rashDiameterCm ?? []);
  return {
    ...(second.severity > first.severity ? second : first),
    rashDiameterCm: diameters.length > 0 ? Math.max(...diameters) : null,
  };
}

function listPeakSymptoms(checkIns: CheckInDetail[]): Symptom[] {
  const symptoms: Symptom[] = checkIns.flatMap((checkIn) => checkIn.symptoms);
  return [...groupBy(symptoms, ({ code, otherText }) => `${code} ${otherText ?? ''}`).values()]
    .map((occurrences) => occurrences.reduce(mergeSymptoms))
    .sort((first, second) => second.severity - first.severity);
}

/** `checkIns` is in time order. Returns null when it is empty. */
export function findLevelPeak(checkIns: CheckInDetail[]): LevelPeak | null {
  const highestLevel = LEVELS.findLast((level) => checkIns.some((entry) => entry.level === level));
  const peakCheckIns = checkIns.filter(({ level }) => level === highestLevel);
  const firstCheckIn = peakCheckIns.at(0);
  const lastCheckIn = peakCheckIns.at(-1);
  if (!firstCheckIn || !lastCheckIn) {
    return null;
  }
  return {
    level: firstCheckIn.level,
    firstAt: firstCheckIn,
    lastAt: lastCheckIn,
    checkInCount: peakCheckIns.length,
    symptoms: listPeakSymptoms(peakCheckIns),
  };
}
