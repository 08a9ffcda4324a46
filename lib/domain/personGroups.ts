import type { BiteSummary } from './entities';
import { groupBy } from './groupBy';

export interface PersonGroup<Entry> {
  /** Null for the bites without a name. */
  personName: string | null;
  bites: Entry[];
}

/** Keeps the order of `bites`, within each group and among the groups' first bites. */
export function groupBitesByPerson<Entry extends Pick<BiteSummary, 'personName'>>(
  bites: Entry[],
): PersonGroup<Entry>[] {
  return [...groupBy(bites, (bite) => bite.personName)].map(([personName, personBites]) => ({
    personName,
    bites: personBites,
  }));
}
