import { updateSettings } from '@/lib/services/settings';
import { addBite } from '@/test/support/journalRecords';
import { countRows, createTestDevice, listPendingNotifications } from '@/test/support/testDevice';

let device;

beforeEach(async () => {
  device = await createTestDevice('2027-06-10T12:00');
});

describe('updateSettings', () => {
  it('moves the notifications to the new reminder time', async () => {
    await addBite(device);

    updateSettings(device.context, { reminderHour: 7, reminderMinute: 30 });

    expect((await listPendingNotifications(device))[0].date).toEqual(new Date('2027-06-13T07:30'));
  });

  it('cancels the notifications when reminders are switched off', async () => {
    await addBite(device);

    updateSettings(device.context, { remindersOn: false });

    expect(await listPendingNotifications(device)).toEqual([]);
  });

  it('keeps the reminder rows when reminders are switched off', async () => {
    await addBite(device);

    updateSettings(device.context, { remindersOn: false });

    expect(countRows(device, 'reminder')).toBe(6);
  });
});
