import type { Level } from '@/lib/domain/entities';

/** Green without a check-in must not read as "No symptoms". */
export function getLevelKey(
  level: Level,
  hasCheckIn: boolean,
): 'terms.noCheckIn' | `terms.levels.${Level}` {
  return hasCheckIn ? `terms.levels.${level}` : 'terms.noCheckIn';
}
