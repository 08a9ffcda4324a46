import { selectBiteDetails } from '@/lib/db/biteDetailQueries';
import { selectBites, selectPersonBites } from '@/lib/db/biteQueries';
import type { Database } from '@/lib/db/database';
import { selectDoctorVisits } from '@/lib/db/doctorVisitQueries';
import { selectPerson } from '@/lib/db/personQueries';
import {
  buildPersonReport,
  sortReportsByUrgency,
  type PersonReport,
} from '@/lib/domain/personReport';
import type { PersonRecords } from '@/lib/domain/reportScope';

/** Bites of the same minute keep the order in which a check-in numbers them. */
function loadPersonRecords(database: Database, personId: string | null): PersonRecords {
  const biteIds = selectPersonBites(database, personId).map(({ id }) => id);
  const bitesById = new Map(selectBiteDetails(database, biteIds).map((bite) => [bite.id, bite]));
  return {
    bites: biteIds.flatMap((biteId) => bitesById.get(biteId) ?? []),
    visits: selectDoctorVisits(database, personId),
  };
}

/** Returns a report for each person who has one of `biteIds`, in the order of printing. */
export function loadPersonReports(
  database: Database,
  biteIds: string[],
  now: Date,
): PersonReport[] {
  const selectedBiteIds = new Set(biteIds);
  const personIds = new Set(selectBites(database, biteIds).map(({ personId }) => personId));
  const reports = [...personIds].map((personId) =>
    buildPersonReport(
      selectPerson(database, personId),
      loadPersonRecords(database, personId),
      selectedBiteIds,
      now,
    ),
  );
  return sortReportsByUrgency(reports);
}
