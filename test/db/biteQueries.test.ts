import { seedLargeJournal } from '@/dev/seed/largeJournal';
import { selectBiteSummaries } from '@/lib/db/biteQueries';
import { addBite, addCheckIn, createDraftPhotos, loadBite } from '@/test/support/journalRecords';
import { createTestDevice } from '@/test/support/testDevice';

let device;

beforeEach(async () => {
  device = await createTestDevice('2027-06-10T12:00');
});

describe('selectBiteSummaries', () => {
  it('sorts by bittenAt, newest first', async () => {
    const newerId = await addBite(device);
    const olderId = await addBite(device, { bittenAt: new Date('2027-06-01T12:00') });

    expect(selectBiteSummaries(device.context.database, device.now).map(({ id }) => id)).toEqual([
      newerId,
      olderId,
    ]);
  });

  it('uses the newest photo as the thumbnail', async () => {
    const biteId = await addBite(device, { photos: createDraftPhotos(device, 1) });
    device.now = new Date('2027-06-13T12:00');
    await addCheckIn(device, biteId, { photos: createDraftPhotos(device, 1) });
    const [checkInPhoto] = loadBite(device, biteId).checkIns[0].photos;

    expect(selectBiteSummaries(device.context.database, device.now)[0].thumbnailFileUri).toBe(
      checkInPhoto.fileUri,
    );
  });

  it('has the time of the latest check-in that is not in the future', async () => {
    const biteId = await addBite(device, { bittenAt: new Date('2027-01-01T12:00Z') });
    await addCheckIn(device, biteId, { at: new Date('2027-01-02T12:00Z') });
    await addCheckIn(device, biteId, { at: new Date('2027-01-03T12:00Z') });
    await addCheckIn(device, biteId, { at: new Date('2027-01-05T12:00Z') });
    device.now = new Date('2027-01-04T12:00Z');

    expect(selectBiteSummaries(device.context.database, device.now)).toMatchObject([
      { latestCheckInAt: '2027-01-03T12:00:00.000Z' },
    ]);
  });

  it('runs one query for many bites', () => {
    seedLargeJournal(device.context, 50);
    device.onStatement = jest.fn();

    selectBiteSummaries(device.context.database, device.now);

    expect(device.onStatement).toHaveBeenCalledTimes(1);
  });
});
