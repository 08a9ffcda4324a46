import { addBite } from './journalRecords';
import { createTestDevice } from './testDevice';

/** Returns a device on the evening of day 3, with three bites of Mia and one of Anna from 1 June 2027. */
export async function setUpFamily() {
  const device = await createTestDevice('2027-06-01T12:00');
  const biteIds = {
    head: await addBite(device, { personName: 'Mia', bodySite: 'head' }),
    arm: await addBite(device, { personName: 'Mia', bodySite: 'arm', bodySide: 'left' }),
    leg: await addBite(device, { personName: 'Mia', bodySite: 'leg' }),
    anna: await addBite(device, { personName: 'Anna', bodySite: 'neck' }),
  };
  device.now = new Date('2027-06-04T19:05');
  return { device, biteIds };
}
