import { migrateDatabase, NewerDatabaseError } from '@/lib/db/migrateDatabase';
import { MIGRATION_SCRIPTS } from '@/lib/db/migrationScripts';
import { addBite, addCheckIn } from '@/test/support/journalRecords';
import { countRows, createTestDevice, launchServices } from '@/test/support/testDevice';

function applyNextMigration(device, statements) {
  migrateDatabase(device.context.database, [
    ...MIGRATION_SCRIPTS,
    statements.join('--> statement-breakpoint'),
  ]);
}

describe('migrateDatabase', () => {
  it('rolls back a script that fails halfway', async () => {
    const device = await createTestDevice();
    await addBite(device);
    const originalBytes = Buffer.from(device.sqlite.export());

    expect(() => applyNextMigration(device, ['delete from bite', 'drop table absent'])).toThrow();

    expect(originalBytes.equals(device.sqlite.export())).toBe(true);
  });

  it('keeps child rows when a script rebuilds their parent table', async () => {
    const device = await createTestDevice();
    await addBite(device);

    applyNextMigration(device, [
      'create table new_bite as select * from bite',
      'drop table bite',
      'alter table new_bite rename to bite',
    ]);

    expect(countRows(device, 'reminder')).toBe(6);
  });

  it('leaves a database from a newer version untouched', async () => {
    const device = await createTestDevice();
    await addBite(device);
    device.sqlite.run('pragma user_version = 99');
    const originalBytes = Buffer.from(device.sqlite.export());

    await expect(launchServices(device)).rejects.toThrow(NewerDatabaseError);

    expect(originalBytes.equals(device.sqlite.export())).toBe(true);
  });
});

describe('schema constraints', () => {
  it.each([
    "update bite set body_site = 'tail'",
    "update bite set removed_at = '2000-01-01T00:00:00.000Z'",
    "update bite set person_id = 'absent'",
    'update bite set note = hex(zeroblob(1001))',
    'update symptom_entry set severity = 4',
    'update symptom_entry set rash_diameter_cm = 101',
    'update reminder set day_offset = 3',
  ])('reject: %s', async (statement) => {
    const device = await createTestDevice();
    await addCheckIn(device, await addBite(device), { severities: { expanding_rash: 1 } });

    expect(() => device.sqlite.run(statement)).toThrow(/constraint failed/);
  });
});
