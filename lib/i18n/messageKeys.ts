import type { Level } from '@/lib/domain/entities';
import { isRashRecord, type TimeBasisFields } from '@/lib/domain/rashRecords';

/** Green without a check-in must not read as "No symptoms". */
export function getLevelKey(
  level: Level,
  hasCheckIn: boolean,
): 'terms.noCheckIn' | `terms.levels.${Level}` {
  return hasCheckIn ? `terms.levels.${level}` : 'terms.noCheckIn';
}

export function getPickerTitleKey(
  records: TimeBasisFields[],
): 'journal.chooseBite' | 'journal.chooseEntry' {
  return records.some(isRashRecord) ? 'journal.chooseEntry' : 'journal.chooseBite';
}

/** Returns the group of `title` and `fileName`. A report of rashes alone must not claim a tick bite. */
export function getReportMessageGroup(records: TimeBasisFields[]): 'report' | 'report.rashOnly' {
  return records.every(isRashRecord) ? 'report.rashOnly' : 'report';
}
