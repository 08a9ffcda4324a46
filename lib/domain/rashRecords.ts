// A record with timeBasis `noticed` is stored like a bite, but is never called or counted as one.
import type { Bite, BiteSummary } from './entities';

export type TimeBasisFields = Pick<Bite, 'timeBasis'>;

export function isRashRecord({ timeBasis }: TimeBasisFields): boolean {
  return timeBasis === 'noticed';
}

/** Only a check-in holds the symptoms of a rash, so its green level means nothing before the first. */
export function needsRashDescription(
  bite: Pick<BiteSummary, 'timeBasis' | 'latestCheckInAt'>,
): boolean {
  return isRashRecord(bite) && bite.latestCheckInAt === null;
}

export function countBitesAndRashes(records: TimeBasisFields[]): {
  biteCount: number;
  rashCount: number;
} {
  const rashCount = records.filter(isRashRecord).length;
  return { biteCount: records.length - rashCount, rashCount };
}
