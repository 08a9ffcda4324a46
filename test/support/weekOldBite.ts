import { addBite, createDraftPhotos } from './journalRecords';
import { createTestDevice } from './testDevice';

/** Returns a device on 8 June 2027 with Mia's leg bite of 1 June, which has one photo. */
export async function setUpWeekOldBite() {
  const device = await createTestDevice('2027-06-01T12:00');
  const biteId = await addBite(device, {
    personName: 'Mia',
    placeText: 'Garden',
    note: 'Tiny',
    photos: createDraftPhotos(device, 1),
  });
  device.now = new Date('2027-06-08T12:00');
  return { device, biteId };
}
