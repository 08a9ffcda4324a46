import { deleteBite } from '@/lib/services/bites';
import {
  addBite,
  addCheckIn,
  createDraftPhotos,
  editBite,
  loadBite,
} from '@/test/support/journalRecords';
import {
  countRows,
  createTestDevice,
  listPendingNotifications,
  listPhotoPaths,
} from '@/test/support/testDevice';

let device;

beforeEach(async () => {
  device = await createTestDevice('2027-06-10T12:00:45');
});

describe('createBite', () => {
  it('stores bittenAt as UTC text, truncated to the minute', async () => {
    const biteId = await addBite(device);

    expect(loadBite(device, biteId).bittenAt).toBe('2027-06-10T10:00:00.000Z');
  });

  it('counts day 3 from the local date of a bite just after midnight', async () => {
    device.now = new Date('2027-06-10T00:31');

    await addBite(device, { bittenAt: new Date('2027-06-10T00:30') });

    expect((await listPendingNotifications(device))[0].date).toEqual(new Date('2027-06-13T19:00'));
  });

  it.each([
    ['Jürgen', ' JU\u0308RGEN '],
    ["D'Angelo", 'D’Angelo'],
    ["D'Angelo", 'd´angelo'],
    ['Anna Lena', 'Anna\u00a0 Lena'],
    ['Mia', '\u200eMi\u00ada\u200b'],
  ])('matches the known person %s to "%s"', async (knownName, personName) => {
    await addBite(device, { personName: knownName });
    await addBite(device, { personName });

    expect(countRows(device, 'person')).toBe(1);
  });

  it('stores SQL syntax in a note as text', async () => {
    const note = "'); drop table bite; -- 🙂";

    expect(loadBite(device, await addBite(device, { note })).note).toBe(note);
  });
});

describe('updateBite', () => {
  it('reschedules the reminders when bittenAt moves to another date', async () => {
    const biteId = await addBite(device);

    await editBite(device, biteId, { bittenAt: new Date('2027-05-15T09:00') });

    expect((await listPendingNotifications(device)).map(({ date }) => date)).toEqual([
      new Date('2027-06-12T19:00'),
      new Date('2027-06-26T19:00'),
    ]);
  });

  it('keeps an overdue reminder when another field changes', async () => {
    const biteId = await addBite(device);
    device.now = new Date('2027-06-14T12:00');

    await editBite(device, biteId, { note: 'Itches' });

    expect(loadBite(device, biteId).reminders[0]).toMatchObject({
      dayOffset: 3,
      status: 'scheduled',
    });
  });

  it('rejects a bittenAt after the earliest check-in', async () => {
    const biteId = await addBite(device, { bittenAt: new Date('2027-06-01T12:00') });
    await addCheckIn(device, biteId);
    await addCheckIn(device, biteId, { at: new Date('2027-06-04T12:00') });

    await expect(
      editBite(device, biteId, { bittenAt: new Date('2027-06-04T12:01') }),
    ).rejects.toThrow('biteAfterCheckIn');
  });

  it('keeps the photos of check-ins', async () => {
    const biteId = await addBite(device);
    await addCheckIn(device, biteId, { photos: createDraftPhotos(device, 1) });

    await editBite(device, biteId, { photos: [] });

    expect(loadBite(device, biteId).checkIns[0].photos).toHaveLength(1);
  });

  it('deletes a person whose last bite was reassigned', async () => {
    const biteId = await addBite(device, { personName: 'Mai' });

    await editBite(device, biteId, { personName: 'Mia' });

    expect(countRows(device, 'person')).toBe(1);
  });
});

describe('deleteBite', () => {
  beforeEach(async () => {
    const biteId = await addBite(device, {
      personName: 'Mia',
      photos: createDraftPhotos(device, 1),
    });
    await addCheckIn(device, biteId, {
      severities: { fever: 1 },
      photos: createDraftPhotos(device, 1),
    });
    await deleteBite(device.context, biteId);
  });

  it.each(['bite', 'check_in', 'symptom_entry', 'photo', 'reminder', 'person'])(
    'leaves no %s row',
    (tableName) => {
      expect(countRows(device, tableName)).toBe(0);
    },
  );

  it('deletes the photo files', async () => {
    expect(await listPhotoPaths(device)).toEqual([]);
  });

  it('cancels the notifications', async () => {
    expect(await listPendingNotifications(device)).toEqual([]);
  });
});
