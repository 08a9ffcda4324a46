import { groupBy } from '@/lib/domain/groupBy';

export interface VersionedRecord {
  id: string;
  updatedAt: string;
}

export type NonEmptyArray<Item> = [Item, ...Item[]];

/** The offsets are here because upgrading format 1 takes them from the phone's current zone. */
const METADATA_FIELD_NAMES = new Set([
  'createdAt',
  'updatedAt',
  'currentLevel',
  'atOffset',
  'bittenAtOffset',
  'removedAtOffset',
]);

/** Serializes `value` without its metadata, and independently of the order of fields and items. */
export function getContentKey(value: unknown): string {
  if (typeof value !== 'object' || value === null) {
    return JSON.stringify(value);
  }
  const parts = Array.isArray(value)
    ? value.map(getContentKey)
    : Object.entries(value)
        .filter(([fieldName]) => !METADATA_FIELD_NAMES.has(fieldName))
        .map(([fieldName, fieldValue]) => `${fieldName}:${getContentKey(fieldValue)}`);
  return `[${parts.sort().join()}]`;
}

/** The content decides between equal times, so that every phone selects the same version. */
function isLater(version: VersionedRecord, otherVersion: VersionedRecord): boolean {
  return version.updatedAt === otherVersion.updatedAt
    ? getContentKey(version) > getContentKey(otherVersion)
    : version.updatedAt > otherVersion.updatedAt;
}

/** Of equal versions, it returns the first. */
export function selectLatest<Version extends VersionedRecord>(
  versions: NonEmptyArray<Version>,
): Version {
  return versions.reduce((latest, version) => (isLater(version, latest) ? version : latest));
}

/** Compares code units, because `localeCompare` depends on the phone's language. */
export function selectMinimum<Item>(
  items: NonEmptyArray<Item>,
  getKey: (item: Item) => string,
): Item {
  return items.reduce((minimum, item) => (getKey(item) < getKey(minimum) ? item : minimum));
}

/** Returns the one or two versions of each record, with the stored one first. */
export function groupVersions<Version extends { id: string }>(
  storedRecords: Version[],
  backupRecords: Version[],
): NonEmptyArray<Version>[] {
  return [...groupBy([...storedRecords, ...backupRecords], ({ id }) => id).values()];
}

/**
 * The `updatedAt` of a record that the merge itself changes. It exceeds that of `sourceVersion`, so
 * that the change survives the next merge, and needs no clock, so that all phones agree on it.
 */
export function getSuccessorTime(sourceVersion: VersionedRecord): string {
  return new Date(Date.parse(sourceVersion.updatedAt) + 1).toISOString();
}
