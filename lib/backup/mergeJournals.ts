// The merge reads no clock and generates no random id. Its records depend neither on which journal
// is the stored one nor on how often it runs, so two phones that exchange backups converge.
import type { JournalRecords } from '@/lib/db/journalRecordQueries';
import type { Bite, CheckIn, Person } from '@/lib/domain/entities';
import { groupBy } from '@/lib/domain/groupBy';

import { BackupError } from './backupError';
import { isSuperseded, resolvePersons } from './mergePersons';
import {
  getSuccessorTime,
  groupVersions,
  selectLatest,
  selectMinimum,
  type NonEmptyArray,
  type VersionedRecord,
} from './recordVersions';
import { regroupCheckIns } from './regroupCheckIns';

type PersonsById = Map<string | null, Person>;

export interface MergeResult {
  /** A record that stays as it is stored is the same object. */
  records: JournalRecords;
  /** The resulting person for each person id of both journals. */
  personsById: PersonsById;
  /** The bites that do not take their latest time, because a check-in precedes it. */
  earlierTimeBites: Bite[];
}

/** A check-in, photo or analysis never moves to another bite, so such an id is a collision. */
export function assertSameOwners(stored: JournalRecords, backup: JournalRecords): void {
  const collision = groupVersions<{ id: string; biteId: string | null }>(
    [...stored.checkIns, ...stored.photos, ...stored.analyses],
    [...backup.checkIns, ...backup.photos, ...backup.analyses],
  ).find(([first, second]) => second && second.biteId !== first.biteId);
  if (collision) {
    throw new BackupError('corrupted', `id ${collision[0].id} belongs to another stored bite`);
  }
}

/** A journal that has bites keeps its own settings. */
export function shouldRestoreSettings(stored: JournalRecords): boolean {
  return stored.bites.length === 0;
}

export function updatePersonId<Row extends VersionedRecord & { personId: string | null }>(
  row: Row,
  personsById: PersonsById,
): Row {
  const personId = personsById.get(row.personId)?.id ?? null;
  return personId === row.personId ? row : { ...row, personId, updatedAt: getSuccessorTime(row) };
}

/** Returns the latest version with the times of the other one, if a check-in precedes its own. */
function applyEarlierTimes(versions: NonEmptyArray<Bite>, checkIns: CheckIn[]): Bite | null {
  const latest = selectLatest(versions);
  const earliest = selectMinimum(versions, (version) => version.bittenAt);
  if (earliest.bittenAt === latest.bittenAt || checkIns.every(({ at }) => at >= latest.bittenAt)) {
    return null;
  }
  const { timeBasis, bittenAt, bittenAtOffset, removedAt, removedAtOffset } = earliest;
  const updatedAt = getSuccessorTime(latest);
  return { ...latest, timeBasis, bittenAt, bittenAtOffset, removedAt, removedAtOffset, updatedAt };
}

/** Returns every record of both journals in its latest version. */
export function mergeJournals(stored: JournalRecords, backup: JournalRecords): MergeResult {
  const personsById: PersonsById = resolvePersons(stored, backup);
  const checkIns = groupVersions(stored.checkIns, backup.checkIns).map(selectLatest);
  const checkInsByBite = groupBy(checkIns, ({ biteId }) => biteId);
  const earlierTimeBites: Bite[] = [];
  const bites = groupVersions(stored.bites, backup.bites).map((versions) => {
    const earlierTimeBite = applyEarlierTimes(versions, checkInsByBite.get(versions[0].id) ?? []);
    if (earlierTimeBite) {
      earlierTimeBites.push(earlierTimeBite);
    }
    return updatePersonId(earlierTimeBite ?? selectLatest(versions), personsById);
  });
  const { defaultPersonId } = shouldRestoreSettings(stored) ? backup : stored;

  const records: JournalRecords = {
    persons: [...new Set(personsById.values())],
    defaultPersonId: personsById.get(defaultPersonId)?.id ?? null,
    doctorVisits: groupVersions(stored.doctorVisits, backup.doctorVisits).map((versions) =>
      updatePersonId(selectLatest(versions), personsById),
    ),
    bites,
    checkIns: regroupCheckIns(checkIns, new Map(bites.map(({ id, personId }) => [id, personId]))),
    // A photo is immutable.
    photos: groupVersions(stored.photos, backup.photos).map(([photo]) => photo),
    analyses: groupVersions(stored.analyses, backup.analyses).map(selectLatest),
  };
  const persons = records.persons.filter(
    (person) => !isSuperseded(person, [stored, backup], records),
  );
  return { records: { ...records, persons }, personsById, earlierTimeBites };
}
