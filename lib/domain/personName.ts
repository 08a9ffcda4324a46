import type { Person } from './entities';

const APOSTROPHE_PATTERN = /[`´ʹʻʼ‘’‛′＇]/g;
/** White space, and soft hyphens, zero-width, direction and variation characters. */
const INVISIBLE_PATTERN = /[\s\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069]|[\ufe00-\ufe0f]/g;

function getNameKey(name: string): string {
  return name
    .replace(APOSTROPHE_PATTERN, "'")
    .replace(INVISIBLE_PATTERN, '')
    .normalize('NFKC')
    .toUpperCase();
}

/** Returns an empty text for a `name` without a visible character. */
export function normalizePersonName(name: string): string {
  return getNameKey(name) === '' ? '' : name.normalize('NFC').replace(/\s+/g, ' ').trim();
}

/** Prefers the exact spelling, because format 1 could store two spellings of a name as two persons. */
export function findPersonByName<Entry extends { name: string }>(
  persons: Entry[],
  name: string,
): Entry | undefined {
  return (
    persons.find((person) => person.name === name) ??
    persons.find((person) => getNameKey(person.name) === getNameKey(name))
  );
}

/** Returns the other person who is already called `name`. */
export function findMergeTarget(
  persons: Person[],
  personId: string,
  name: string,
): Person | undefined {
  return findPersonByName(
    persons.filter(({ id }) => id !== personId),
    name,
  );
}
