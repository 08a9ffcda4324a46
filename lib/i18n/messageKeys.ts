import type { Bite, Level } from '@/lib/domain/entities';

/** Green without a check-in must not read as "No symptoms". */
export function getLevelKey(
  level: Level,
  checkInCount: number,
): 'terms.noCheckIn' | `terms.levels.${Level}` {
  return checkInCount === 0 ? 'terms.noCheckIn' : `terms.levels.${level}`;
}

export function getBittenAtKey({
  isBiteTimeUnknown,
}: Pick<Bite, 'isBiteTimeUnknown'>): 'terms.found' | 'terms.bitten' {
  return isBiteTimeUnknown ? 'terms.found' : 'terms.bitten';
}
