import type { JournalRecords } from '@/lib/db/journalRecordQueries';
import { groupBy } from '@/lib/domain/groupBy';

import { updatePersonId, type MergeResult } from './mergeJournals';
import { getContentKey } from './recordVersions';

export const CHANGE_TYPES = ['added', 'updated', 'unchanged'] as const;
export const RECORD_TYPES = [
  'persons',
  'bites',
  'checkIns',
  'doctorVisits',
  'photos',
  'analyses',
] as const;

export type ChangeType = (typeof CHANGE_TYPES)[number];
export type RecordType = (typeof RECORD_TYPES)[number];
export type ChangeCounts = Record<RecordType, Record<ChangeType, number>>;

function createChangeDetector<Row extends { id: string }>(
  storedRows: Row[],
): (row: Row) => ChangeType {
  const storedRowsById = new Map(storedRows.map((row) => [row.id, row]));
  return (row) => {
    const storedRow = storedRowsById.get(row.id);
    if (!storedRow) {
      return 'added';
    }
    return row === storedRow || getContentKey(row) === getContentKey(storedRow)
      ? 'unchanged'
      : 'updated';
  };
}

function countByType(changes: ChangeType[]): Record<ChangeType, number> {
  const counts = { added: 0, updated: 0, unchanged: 0 };
  for (const change of changes) {
    counts[change] += 1;
  }
  return counts;
}

/** The user entered the rows of a group as one check-in, so they count once. */
function listGroupChanges(stored: JournalRecords, merged: JournalRecords): ChangeType[] {
  const detectChange = createChangeDetector(stored.checkIns);
  return [...groupBy(merged.checkIns, ({ groupId }) => groupId).values()].map((rows) => {
    const firstChange = detectChange(rows[0]);
    return rows.every((row) => detectChange(row) === firstChange) ? firstChange : 'updated';
  });
}

/**
 * Counts every record of the resulting journal. A person's new id is no change. A stored photo or
 * analysis is updated when `copiedImageIds` includes it, because its file was missing.
 */
export function countChanges(
  stored: JournalRecords,
  { records, personsById }: MergeResult,
  copiedImageIds: Set<string>,
): ChangeCounts {
  function countRows<Row extends { id: string }>(
    rows: Row[],
    storedRows: Row[],
  ): Record<ChangeType, number> {
    const detectChange = createChangeDetector(storedRows);
    return countByType(
      rows.map((row) => {
        const change = detectChange(row);
        return change === 'unchanged' && copiedImageIds.has(row.id) ? 'updated' : change;
      }),
    );
  }

  const storedPersons = stored.persons.map((person) => ({
    ...person,
    id: personsById.get(person.id)?.id ?? person.id,
  }));
  const storedBites = stored.bites.map((bite) => updatePersonId(bite, personsById));
  const storedVisits = stored.doctorVisits.map((visit) => updatePersonId(visit, personsById));
  return {
    persons: countRows(records.persons, storedPersons),
    bites: countRows(records.bites, storedBites),
    checkIns: countByType(listGroupChanges(stored, records)),
    doctorVisits: countRows(records.doctorVisits, storedVisits),
    photos: countRows(records.photos, stored.photos),
    analyses: countRows(records.analyses, stored.analyses),
  };
}

export function sumChanges(counts: ChangeCounts, changeType: ChangeType): number {
  return RECORD_TYPES.reduce((sum, recordType) => sum + counts[recordType][changeType], 0);
}
