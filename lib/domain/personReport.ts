import { DOCTOR_URGENCIES, type DoctorUrgency } from './careAdvice';
import { listCheckInDays, type CheckInDay } from './checkInDays';
import { isSkinSymptom } from './checkInGroups';
import { LEVELS, type BiteDetail, type DoctorVisit, type Person } from './entities';
import { computeLevel } from './level';
import { selectReportScope, type PersonRecords } from './reportScope';
import { sortByScores } from './sortByScores';

export interface ReportBite extends BiteDetail {
  /** Starts at 1, for the oldest of the person's bites in the report. */
  number: number;
  /** Only a selected bite has its own section. */
  isSelected: boolean;
}

/** What the report holds of one person. Each list is in time order. */
export interface PersonReport {
  /** Null for the unnamed person. */
  person: Person | null;
  bites: ReportBite[];
  omittedBiteCount: number;
  days: CheckInDay[];
  /** The time of the person's last check-in that is not in `days`. */
  lastOmittedAt: string | undefined;
  visits: DoctorVisit[];
  /** Of the most urgent open advice. */
  openUrgency: DoctorUrgency | undefined;
}

export function buildPersonReport(
  person: Person | null,
  records: PersonRecords,
  selectedBiteIds: Set<string>,
  now: Date,
): PersonReport {
  const { bites, checkIns, lastOmittedCheckIn, visits, openAdvice } = selectReportScope(
    records,
    selectedBiteIds,
    now,
  );
  return {
    person,
    bites: bites.map((bite, index) => ({
      ...bite,
      number: index + 1,
      isSelected: selectedBiteIds.has(bite.id),
    })),
    omittedBiteCount: records.bites.length - bites.length,
    days: listCheckInDays(checkIns, visits, now),
    lastOmittedAt: lastOmittedCheckIn?.at,
    visits,
    openUrgency: openAdvice[0]?.urgency,
  };
}

/** The most urgent open advice comes first, then the newest bite. */
export function sortReportsByUrgency(reports: PersonReport[]): PersonReport[] {
  return sortByScores(reports, ({ openUrgency, bites }) => [
    DOCTOR_URGENCIES.findIndex((urgency) => urgency === openUrgency),
    Math.max(...bites.map(({ bittenAt }) => Date.parse(bittenAt))),
  ]);
}

/**
 * Sorts by the level of the skin symptoms, then of all symptoms, then newest first. Skin symptoms
 * count first, because a whole-body symptom is stored with every bite that its check-in covers.
 */
export function sortBitesBySymptoms(bites: ReportBite[]): ReportBite[] {
  return sortByScores(bites, ({ checkIns, bittenAt }) => {
    const symptoms = checkIns.flatMap((checkIn) => checkIn.symptoms);
    return [
      LEVELS.indexOf(computeLevel(symptoms.filter(isSkinSymptom))),
      LEVELS.indexOf(computeLevel(symptoms)),
      Date.parse(bittenAt),
    ];
  });
}

/** Returns the selected bites in the order of their sections. */
export function listSelectedBites(bites: ReportBite[]): ReportBite[] {
  return sortBitesBySymptoms(bites.filter(({ isSelected }) => isSelected));
}
