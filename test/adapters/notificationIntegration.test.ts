// Runs the services through the real adapter. Only expo-notifications is a mock.
import * as Notifications from 'expo-notifications';

import { createNotificationScheduler } from '@/lib/adapters/notificationScheduler';
import { deleteBite } from '@/lib/services/bites';
import { waitForReconciliation } from '@/lib/services/notifications';
import { addBite, addCheckIn } from '@/test/support/journalRecords';
import { createTestDevice } from '@/test/support/testDevice';

jest.mock('expo-notifications', () => {
  const requests = new Map();
  return {
    AndroidImportance: { DEFAULT: 5 },
    AndroidNotificationVisibility: { PRIVATE: 2 },
    SchedulableTriggerInputTypes: { DATE: 'date' },
    setNotificationHandler: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    getPermissionsAsync: async () => ({ granted: true, canAskAgain: true }),
    getPresentedNotificationsAsync: async () => [],
    getAllScheduledNotificationsAsync: async () => [...requests.values()],
    scheduleNotificationAsync: async (request) => requests.set(request.identifier, request),
    cancelScheduledNotificationAsync: async (identifier) => requests.delete(identifier),
    cancelAllScheduledNotificationsAsync: async () => requests.clear(),
  };
});

let device;
let biteId;

async function listNativeRequests() {
  await waitForReconciliation();
  return Notifications.getAllScheduledNotificationsAsync();
}

beforeEach(async () => {
  await Notifications.cancelAllScheduledNotificationsAsync();
  device = await createTestDevice('2027-06-10T12:00');
  device.context.notificationScheduler = createNotificationScheduler();
  biteId = await addBite(device, { personName: 'Mia' });
  await waitForReconciliation();
});

it('a new bite schedules a date trigger without record content', async () => {
  expect((await listNativeRequests())[0]).toEqual({
    identifier: 'check-in-2027-06-13',
    content: { title: 'Time for a check-in', body: 'It only takes a few seconds.' },
    trigger: { type: 'date', date: new Date('2027-06-13T19:00'), channelId: 'reminders' },
  });
});

it('a check-in cancels the request of its reminder', async () => {
  device.now = new Date('2027-06-13T12:00');

  await addCheckIn(device, biteId);

  expect((await listNativeRequests())[0].identifier).toBe('check-in-2027-06-17');
});

it('deleting the bite cancels every request', async () => {
  await deleteBite(device.context, biteId);

  expect(await listNativeRequests()).toEqual([]);
});
