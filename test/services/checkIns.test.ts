import { MissingRecordError } from '@/lib/db/missingRecordError';
import { deleteCheckIn, saveCheckIn } from '@/lib/services/checkIns';
import {
  addBite,
  addCheckIn,
  createDraftPhoto,
  createDraftPhotos,
  loadBite,
} from '@/test/support/journalRecords';
import {
  createTestDevice,
  listPendingNotifications,
  listPhotoPaths,
} from '@/test/support/testDevice';

const RED_VALUES = { severities: { fever: 2 } };

let device;
let biteId;

beforeEach(async () => {
  device = await createTestDevice('2027-06-01T12:00');
  biteId = await addBite(device);
  device.now = new Date('2027-06-04T12:00');
});

function editFirstCheckIn(values) {
  const [checkIn] = loadBite(device, biteId).checkIns;
  return addCheckIn(device, biteId, {
    groupId: checkIn.groupId,
    photos: checkIn.photos,
    ...values,
  });
}

describe('saveCheckIn', () => {
  it('keeps the bite red when a green check-in is dated before the red one', async () => {
    device.now = new Date('2027-06-15T12:00');
    await addCheckIn(device, biteId, RED_VALUES);

    await addCheckIn(device, biteId, { at: new Date('2027-06-08T12:00') });

    expect(loadBite(device, biteId).currentLevel).toBe('red');
  });

  it('follows the later of two check-ins in the same minute', async () => {
    await addCheckIn(device, biteId);
    await addCheckIn(device, biteId, RED_VALUES);

    expect(loadBite(device, biteId).currentLevel).toBe('red');
  });

  it('cancels the notification of the reminder that it completes', async () => {
    await addCheckIn(device, biteId);

    expect((await listPendingNotifications(device))[0].date).toEqual(new Date('2027-06-08T19:00'));
  });

  it('recomputes the level when a check-in is edited', async () => {
    await addCheckIn(device, biteId, RED_VALUES);

    await editFirstCheckIn({ severities: { headache: 1 } });

    expect(loadBite(device, biteId)).toMatchObject({
      currentLevel: 'yellow',
      checkIns: [{ level: 'yellow' }],
    });
  });

  it('reopens a reminder when its check-in moves out of the window', async () => {
    await addCheckIn(device, biteId);

    await editFirstCheckIn({ at: new Date('2027-06-01T13:00') });

    expect(loadBite(device, biteId).reminders[0].status).toBe('scheduled');
  });

  it('keeps the photos of an edited check-in', async () => {
    await addCheckIn(device, biteId, { photos: createDraftPhotos(device, 2) });

    await editFirstCheckIn({ note: 'Itches' });

    expect(loadBite(device, biteId).checkIns[0].photos).toHaveLength(2);
  });
});

describe('a photo without a capture time, added on day 16 to the check-in of day 3', () => {
  beforeEach(async () => {
    await addCheckIn(device, biteId);
    device.now = new Date('2027-06-17T12:00');
    await editFirstCheckIn({ photos: [{ ...createDraftPhoto(device), takenAt: null }] });
  });

  it('takes the time of the check-in', () => {
    expect(loadBite(device, biteId).photos[0].takenAt).toBe('2027-06-04T10:00:00.000Z');
  });

  it('follows a correction of that time', async () => {
    await editFirstCheckIn({ at: new Date('2027-06-05T08:00') });

    expect(loadBite(device, biteId).photos[0].takenAt).toBe('2027-06-05T06:00:00.000Z');
  });
});

describe('deleteCheckIn', () => {
  let groupId;

  beforeEach(async () => {
    groupId = await addCheckIn(device, biteId, {
      ...RED_VALUES,
      photos: createDraftPhotos(device, 1),
    });
    await deleteCheckIn(device.context, groupId);
  });

  it('makes a later edit fail', async () => {
    const bites = { [biteId]: { isIncluded: true, symptoms: {}, photos: [] } };

    await expect(
      saveCheckIn(device.context, { at: null, symptoms: {}, bites, note: '' }, { groupId }),
    ).rejects.toThrow(MissingRecordError);
  });

  it('recomputes the level', () => {
    expect(loadBite(device, biteId).currentLevel).toBe('green');
  });

  it('schedules the reminder that the check-in had completed', async () => {
    expect(await listPendingNotifications(device)).toHaveLength(6);
  });

  it('deletes the photo files', async () => {
    expect(await listPhotoPaths(device)).toEqual([]);
  });
});
