import { desc, eq, isNotNull, max, or } from 'drizzle-orm';

import type { Bite } from '@/lib/domain/entities';

import type { Database } from './database';
import { biteTable } from './schema';

export type RecentPlace = Pick<Bite, 'placeText' | 'riskDistrictId'> & { isOutside: boolean };

const MAX_RECENT_PLACE_COUNT = 3;

/** Returns the distinct places of the latest bites, newest first. */
export function selectRecentPlaces(database: Database): RecentPlace[] {
  const { placeText, riskDistrictId, riskStatus, bittenAt } = biteTable;
  const isOutside = eq(riskStatus, 'outside').mapWith(Boolean);
  return database
    .select({ placeText, riskDistrictId, isOutside })
    .from(biteTable)
    .where(or(isNotNull(placeText), isNotNull(riskDistrictId)))
    .groupBy(placeText, riskDistrictId, isOutside)
    .orderBy(desc(max(bittenAt)))
    .limit(MAX_RECENT_PLACE_COUNT)
    .all();
}
