import { selectPeakDays, type CheckInDay } from './checkInDays';
import { LEVELS, type DoctorVisit } from './entities';
import { groupBy } from './groupBy';
import { findLatestCheckIn } from './level';
import type { PersonReport } from './personReport';
import { sortByScores } from './sortByScores';

/** What the top of a person's first page states. */
export interface ReportFindings {
  /** The peaks of the open advice, and `latestSymptomDay` if it has open advice. Red comes first. */
  openAdviceDays: CheckInDay[];
  latestSymptomDay: CheckInDay | undefined;
  latestDay: CheckInDay | undefined;
  /** Newest first, each with the peaks of the advice that it closed, except `latestSymptomDay`. */
  visits: (DoctorVisit & { closedAdviceDays: CheckInDay[] })[];
}

export function buildReportFindings({ days, visits }: PersonReport, now: Date): ReportFindings {
  const symptomDays = days.filter(({ level }) => level !== 'green');
  const latestSymptomDay = findLatestCheckIn(symptomDays, now);
  const adviceDaysByVisit = groupBy(
    symptomDays.filter(({ symptoms }) => symptoms.some(({ isAdviceReason }) => isAdviceReason)),
    ({ closingVisit }) => closingVisit,
  );
  const openDays: CheckInDay[] = adviceDaysByVisit.get(undefined) ?? [];
  const printedOpenDays = new Set([...selectPeakDays(openDays), latestSymptomDay]);

  return {
    openAdviceDays: sortByScores(
      openDays.filter((day) => printedOpenDays.has(day)),
      ({ level, at }) => [LEVELS.indexOf(level), Date.parse(at)],
    ),
    latestSymptomDay,
    latestDay: findLatestCheckIn(days, now),
    visits: [...visits].reverse().map((visit) => ({
      ...visit,
      closedAdviceDays: selectPeakDays(adviceDaysByVisit.get(visit) ?? [])
        .filter((day) => day !== latestSymptomDay)
        .reverse(),
    })),
  };
}
