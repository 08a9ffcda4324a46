import { getCareAdvice, isDoctorUrgency } from './careAdvice';
import { getSymptomKey, type CheckInGroup, type GroupSymptom } from './checkInGroups';
import type { DoctorVisit, Level } from './entities';
import { groupBy } from './groupBy';
import { computeLevel } from './level';
import { findClosingVisit } from './openAdvice';
import { getEpochDay, type RecordedTime } from './recordedTime';
import { sortByScores } from './sortByScores';

export interface DaySymptom extends GroupSymptom {
  /** Whether it caused advice to see a doctor. */
  isAdviceReason: boolean;
}

/**
 * A person's check-ins of one calendar day, at the time of the first. Merging them keeps "No
 * symptoms" for one bite from reading as the end of a fever that was just entered for another.
 */
export interface CheckInDay extends RecordedTime {
  level: Level;
  symptoms: DaySymptom[];
  notes: string[];
  biteIds: string[];
  /** The first visit at or after the check-ins. */
  closingVisit: DoctorVisit | undefined;
}

/** Returns 0 for a symptom that was not measured. */
function getMeasurement({ rashDiameterCm, temperatureCelsius }: GroupSymptom): number {
  return rashDiameterCm ?? temperatureCelsius ?? 0;
}

/** Lists equal entries once. The reasons for advice come first. */
function mergeSymptoms(checkIns: CheckInGroup[]): DaySymptom[] {
  const daySymptoms = checkIns.flatMap(({ symptoms }) => {
    const { urgency, reasons } = getCareAdvice(symptoms);
    return symptoms.map((symptom) => ({
      ...symptom,
      isAdviceReason: isDoctorUrgency(urgency) && reasons.includes(symptom),
    }));
  });
  const equalEntries = groupBy(
    sortByScores(daySymptoms, ({ isAdviceReason }) => [Number(isAdviceReason)]),
    (symptom) => `${getSymptomKey(symptom)} ${symptom.severity} ${getMeasurement(symptom)}`,
  );
  return [...equalEntries.values()].map(([symptom]) => symptom);
}

/** `checkIns` and the result are in time order. A visit between two check-ins splits their day. */
export function listCheckInDays(
  checkIns: CheckInGroup[],
  visits: DoctorVisit[],
  now: Date,
): CheckInDay[] {
  const checkInsByVisit = groupBy(checkIns, (checkIn) => findClosingVisit(checkIn, visits, now));
  return [...checkInsByVisit].flatMap(([closingVisit, visitCheckIns]) =>
    [...groupBy(visitCheckIns, getEpochDay).values()].map((dayCheckIns) => {
      const [{ at, atOffset }] = dayCheckIns;
      const symptoms = mergeSymptoms(dayCheckIns);
      return {
        at,
        atOffset,
        symptoms,
        closingVisit,
        level: computeLevel(symptoms),
        notes: [...new Set(dayCheckIns.map(({ note }) => note))].filter((note) => note !== ''),
        biteIds: [...new Set(dayCheckIns.flatMap(({ biteIds }) => biteIds))],
      };
    }),
  );
}

/**
 * Returns those of `days` on which a reason for advice had its highest severity or its highest
 * measurement. The newest day wins a tie. `days` and the result are in time order.
 */
export function selectPeakDays(days: CheckInDay[]): CheckInDay[] {
  const reasons = [...days]
    .reverse()
    .flatMap((day) =>
      day.symptoms
        .filter(({ isAdviceReason }) => isAdviceReason)
        .map((symptom) => ({ ...symptom, day })),
    );
  const peakDays = new Set(
    [...groupBy(reasons, getSymptomKey).values()].flatMap((entries) => [
      sortByScores(entries, (entry) => [entry.severity, getMeasurement(entry)])[0]?.day,
      sortByScores(entries, (entry) => [getMeasurement(entry), entry.severity])[0]?.day,
    ]),
  );
  return days.filter((day) => peakDays.has(day));
}
