import { sql } from 'drizzle-orm';

import { settingsSchema, type Settings } from '@/lib/domain/settings';

import type { Database } from './database';
import { settingTable } from './schema';

export function selectSettings(database: Database): Settings {
  const rows = database.select().from(settingTable).all();
  return settingsSchema.parse(
    Object.fromEntries(rows.map(({ key, value }) => [key, JSON.parse(value)])),
  );
}

export function upsertSettings(database: Database, changes: Partial<Settings>): void {
  const settings = settingsSchema.parse({ ...selectSettings(database), ...changes });
  database
    .insert(settingTable)
    .values(Object.entries(settings).map(([key, value]) => ({ key, value: JSON.stringify(value) })))
    .onConflictDoUpdate({ target: settingTable.key, set: { value: sql`excluded.value` } })
    .run();
}
