import { addDays } from 'date-fns/addDays';

import { deleteBite } from '@/lib/services/bites';
import { addBite, loadBite } from '@/test/support/journalRecords';
import {
  countRows,
  createTestDevice,
  launchServices,
  listPendingNotifications,
} from '@/test/support/testDevice';

const START_TIME = new Date('2027-06-10T12:00');

let device;
let scheduler;

beforeEach(async () => {
  device = await createTestDevice(START_TIME);
  scheduler = device.dependencies.notificationScheduler;
});

async function addBites(biteCount, daysBetweenBites) {
  const biteIds = [];
  for (let index = 0; index < biteCount; index += 1) {
    device.now = addDays(START_TIME, index * daysBetweenBites);
    biteIds.push(await addBite(device));
  }
  return biteIds;
}

describe('reconcileNotifications', () => {
  it('shares 6 notifications among the 66 reminders of 11 bites from one day', async () => {
    await addBites(11, 0);

    expect(countRows(device, 'reminder')).toBe(66);
    expect(await listPendingNotifications(device)).toHaveLength(6);
  });

  it('keeps the shared notifications when one of the bites is deleted', async () => {
    const [biteId] = await addBites(11, 0);

    await deleteBite(device.context, biteId);

    expect(await listPendingNotifications(device)).toHaveLength(6);
  });

  it('restores each future notification once after the system schedule was emptied', async () => {
    await addBite(device);
    const expectedNotifications = (await listPendingNotifications(device)).slice(1);
    await scheduler.cancelAllNotifications();
    device.now = new Date('2027-06-14T12:00');

    await launchServices(device);
    await launchServices(device);

    expect(await listPendingNotifications(device)).toEqual(expectedNotifications);
  });

  it('keeps at most 60 notifications pending after the clock is set back', async () => {
    await addBites(11, 50);
    device.now = START_TIME;

    await launchServices(device);

    expect(await listPendingNotifications(device)).toHaveLength(60);
  });

  it('puts no record content in a notification', async () => {
    await addBite(device, { personName: 'Mia', bodySite: 'groin' });

    expect(JSON.stringify(await listPendingNotifications(device))).not.toMatch(/mia|groin/i);
  });

  it('stores rows but schedules nothing while permission is denied', async () => {
    scheduler.permission.status = 'denied';

    await addBite(device);

    expect(countRows(device, 'reminder')).toBe(6);
    expect(await listPendingNotifications(device)).toEqual([]);
  });

  it.each(['scheduleNotification', 'listPendingIds'])(
    'does not fail a save when %s rejects',
    async (methodName) => {
      jest.spyOn(scheduler, methodName).mockRejectedValue(new Error('scheduler unavailable'));

      await addBite(device);

      expect(countRows(device, 'bite')).toBe(1);
    },
  );

  it('dismisses the delivered notification of a deleted bite', async () => {
    const biteId = await addBite(device);
    scheduler.deliverNotification('check-in-2027-06-13');

    await deleteBite(device.context, biteId);

    expect(await scheduler.listDeliveredIds()).toEqual([]);
  });
});

describe('refreshReminders', () => {
  it('skips an unanswered reminder once the next one is due', async () => {
    const biteId = await addBite(device);
    device.now = new Date('2027-06-17T19:00');

    await launchServices(device);

    expect(loadBite(device, biteId).reminders[0].status).toBe('skipped');
  });
});

describe('a scheduler that does not respond', () => {
  let resumeScheduler;

  beforeEach(() => {
    const response = new Promise((resolve) => (resumeScheduler = resolve));
    device.dependencies.notificationScheduler.registerChannel = () => response;
  });

  afterEach(() => resumeScheduler());

  it('does not delay a save', async () => {
    await expect(addBite(device)).resolves.toEqual(expect.any(String));
  });
});
