// Merging row by row can leave a group with rows of two persons or of two versions of a check-in.
// Such a group is split, so that each row still holds exactly what a user saved.
import type { CheckInRecord } from '@/lib/db/journalRecordQueries';
import { isSkinSymptom } from '@/lib/domain/checkInGroups';
import { groupBy } from '@/lib/domain/groupBy';

import {
  getContentKey,
  getSuccessorTime,
  selectLatest,
  selectMinimum,
  type NonEmptyArray,
} from './recordVersions';

type Rows = NonEmptyArray<CheckInRecord>;
type PersonIdsByBite = Map<string, string | null>;
type GroupFields = Pick<CheckInRecord, 'groupId' | 'updatedAt'>;

const UUID_LENGTH = 36;

/** Returns the subsets of `rows` that agree in their shared fields and cover no bite twice. */
function partitionRows(rows: Rows, personIds: PersonIdsByBite): Rows[] {
  const agreeingRows = groupBy(rows, ({ biteId, at, atOffset, note, symptoms }) => {
    const wholeBodySymptoms = symptoms
      .filter((symptom) => !isSkinSymptom(symptom))
      .map((symptom) => ({ ...symptom, id: null, checkInId: null }));
    return JSON.stringify([
      personIds.get(biteId),
      at,
      atOffset,
      note,
      getContentKey(wholeBodySymptoms),
    ]);
  });
  return [...agreeingRows.values()].flatMap((subset) => [
    ...groupBy(
      subset,
      (row) => subset.filter(({ id, biteId }) => biteId === row.biteId && id < row.id).length,
    ).values(),
  ]);
}

function createGroupFields(rows: Rows): GroupFields {
  const updatedAt = getSuccessorTime(selectLatest(rows));
  const rowId = selectMinimum(rows, ({ id }) => id).id;
  return { groupId: `${rowId.slice(0, UUID_LENGTH)}-${Date.parse(updatedAt)}`, updatedAt };
}

/** Returns the rows of one group that have to change. The latest row keeps the `groupId`. */
function splitGroup(rows: Rows, personIds: PersonIdsByBite): CheckInRecord[] {
  const { updatedAt } = selectLatest(rows);
  const latestRow = selectMinimum(
    rows,
    (row) => `${row.updatedAt === updatedAt ? 0 : 1} ${row.id}`,
  );
  return partitionRows(rows, personIds).flatMap((partition) => {
    if (partition.includes(latestRow)) {
      return partition
        .filter((row) => row.updatedAt !== updatedAt)
        .map((row) => ({ ...row, updatedAt }));
    }
    const groupFields = createGroupFields(partition);
    return partition.map((row) => ({ ...row, ...groupFields }));
  });
}

/** Returns `rows` with groups that have one person, time, note and set of whole-body symptoms. */
export function regroupCheckIns(
  rows: CheckInRecord[],
  personIds: PersonIdsByBite,
): CheckInRecord[] {
  const changedRows = [...groupBy(rows, ({ groupId }) => groupId).values()].flatMap((groupRows) =>
    splitGroup(groupRows, personIds),
  );
  if (changedRows.length === 0) {
    return rows;
  }
  const changedRowsById = new Map(changedRows.map((row) => [row.id, row]));
  // A new `groupId` can be one that an earlier restore created, so the result is checked again.
  return regroupCheckIns(
    rows.map((row) => changedRowsById.get(row.id) ?? row),
    personIds,
  );
}
