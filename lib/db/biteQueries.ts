import { desc, eq, gte, inArray, or, sql, type SQL } from 'drizzle-orm';

import type { Bite, StoredBiteSummary } from '@/lib/domain/entities';

import type { Database } from './database';
import { matchPerson } from './matchPerson';
import { biteTable, checkInTable, personTable, photoTable, reminderTable } from './schema';

const NEWEST_FIRST = [desc(biteTable.bittenAt), desc(biteTable.createdAt)];

/** Matches the bites that have an open reminder, or whose time or a check-in is after `since`. */
function matchActiveBite(database: Database, since: string): SQL | undefined {
  const withOpenReminder = database
    .select({ id: reminderTable.biteId })
    .from(reminderTable)
    .where(eq(reminderTable.status, 'scheduled'));
  const withRecentCheckIn = database
    .select({ id: checkInTable.biteId })
    .from(checkInTable)
    .where(gte(checkInTable.at, since));
  return or(
    gte(biteTable.bittenAt, since),
    inArray(biteTable.id, withOpenReminder),
    inArray(biteTable.id, withRecentCheckIn),
  );
}

/** The newest `biteCount` bites, and every older one that is active after `activeSince`. */
interface BitePage {
  biteCount: number;
  activeSince: string;
}

function matchPage(database: Database, { biteCount, activeSince }: BitePage): SQL | undefined {
  const newestIds = database
    .select({ id: biteTable.id })
    .from(biteTable)
    .orderBy(...NEWEST_FIRST)
    .limit(biteCount);
  return or(inArray(biteTable.id, newestIds), matchActiveBite(database, activeSince));
}

/** Returns the bites of `page`, or else all, newest first and in one query. */
export function selectBiteSummaries(
  database: Database,
  now: Date,
  page?: BitePage,
): StoredBiteSummary[] {
  const photosOfBite = sql`${photoTable} where ${photoTable.biteId} = ${biteTable.id}`;
  const newestPhoto = sql`${photosOfBite} order by ${photoTable.takenAt} desc limit 1`;
  const checkInsOfBite = sql`${checkInTable} where ${checkInTable.biteId} = ${biteTable.id}`;
  const pastCheckIns = sql`${checkInsOfBite} and ${checkInTable.at} <= ${now.toISOString()}`;
  return database
    .select({
      id: biteTable.id,
      personId: biteTable.personId,
      personName: personTable.name,
      bittenAt: biteTable.bittenAt,
      bittenAtOffset: biteTable.bittenAtOffset,
      timeBasis: biteTable.timeBasis,
      bodySite: biteTable.bodySite,
      bodySide: biteTable.bodySide,
      bodyPin: biteTable.bodyPin,
      bodySiteText: biteTable.bodySiteText,
      currentLevel: biteTable.currentLevel,
      thumbnailFileUri: sql<string | null>`(select ${photoTable.fileUri} from ${newestPhoto})`,
      latestCheckInAt: sql<string | null>`(select max(${checkInTable.at}) from ${pastCheckIns})`,
    })
    .from(biteTable)
    .leftJoin(personTable, eq(biteTable.personId, personTable.id))
    .where(page && matchPage(database, page))
    .orderBy(...NEWEST_FIRST)
    .all();
}

const OLDEST_FIRST = [biteTable.bittenAt, biteTable.createdAt, sql`rowid`];

/** Returns the bites with `biteIds`, oldest first. */
export function selectBites(database: Database, biteIds: string[]): Bite[] {
  return database
    .select()
    .from(biteTable)
    .where(inArray(biteTable.id, biteIds))
    .orderBy(...OLDEST_FIRST)
    .all();
}

/** Returns the bites of `personId`, oldest first. */
export function selectPersonBites(database: Database, personId: string | null): Bite[] {
  return database
    .select()
    .from(biteTable)
    .where(matchPerson(biteTable.personId, personId))
    .orderBy(...OLDEST_FIRST)
    .all();
}

export function selectActiveBiteIds(database: Database, since: string): string[] {
  return database
    .select({ id: biteTable.id })
    .from(biteTable)
    .where(matchActiveBite(database, since))
    .all()
    .map(({ id }) => id);
}

export function updateBiteRows(
  database: Database,
  biteIds: string[],
  changes: Partial<Bite>,
): void {
  database.update(biteTable).set(changes).where(inArray(biteTable.id, biteIds)).run();
}

/** Cascades to the bite's check-ins, symptoms, photos, reminders and analyses. */
export function deleteBiteRow(database: Database, biteId: string): void {
  database.delete(biteTable).where(eq(biteTable.id, biteId)).run();
}
