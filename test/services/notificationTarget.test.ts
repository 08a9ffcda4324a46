import { deleteBite } from '@/lib/services/bites';
import { findNotificationTarget } from '@/lib/services/notificationTarget';
import { addBite, addCheckIn } from '@/test/support/journalRecords';
import { createTestDevice, launchServices } from '@/test/support/testDevice';

const DAY_3_NOTIFICATION_ID = 'check-in-2027-06-13';

let device;
let biteId;

beforeEach(async () => {
  device = await createTestDevice('2027-06-10T12:00');
  biteId = await addBite(device);
});

async function launchServicesAt(localTime) {
  device.now = new Date(localTime);
  await launchServices(device);
}

function findDay3Target() {
  return findNotificationTarget(device.context, DAY_3_NOTIFICATION_ID);
}

describe('findNotificationTarget', () => {
  it('returns /check-in while the reminder is due', async () => {
    await launchServicesAt('2027-06-13T19:05');

    expect(findDay3Target()).toBe('/check-in');
  });

  it('returns /check-in when the reminder has expired and the next one is due', async () => {
    await launchServicesAt('2027-06-17T19:05');

    expect(findDay3Target()).toBe('/check-in');
  });

  it('returns null when the reminder is done', async () => {
    await launchServicesAt('2027-06-13T19:05');
    await addCheckIn(device, biteId);

    expect(findDay3Target()).toBeNull();
  });

  it('returns /missing when the bite is deleted', async () => {
    await deleteBite(device.context, biteId);

    expect(findDay3Target()).toBe('/missing');
  });
});
