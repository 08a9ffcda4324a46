import { addDays } from 'date-fns/addDays';

import {
  answerNotificationPrompt,
  isNotificationPromptDue,
} from '@/lib/services/notificationPrompt';
import { updateSettings } from '@/lib/services/settings';
import { createTestDevice } from '@/test/support/testDevice';

let device;
let permission;

beforeEach(async () => {
  device = await createTestDevice();
  permission = device.dependencies.notificationScheduler.permission;
  permission.status = 'requestable';
});

describe('isNotificationPromptDue', () => {
  it.each([
    [true, 'requestable'],
    [false, 'granted'],
    [false, 'denied'],
  ])('returns %s when the permission is %s', async (expectedResult, status) => {
    permission.status = status;

    expect(await isNotificationPromptDue(device.context)).toBe(expectedResult);
  });

  it('returns false while reminders are off', async () => {
    await updateSettings(device.context, { remindersOn: false });

    expect(await isNotificationPromptDue(device.context)).toBe(false);
  });

  it.each([
    [false, 2],
    [true, 3],
  ])('returns %s %i days after the user postponed it', async (expectedResult, dayCount) => {
    await answerNotificationPrompt(device.context, false);
    device.now = addDays(device.now, dayCount);

    expect(await isNotificationPromptDue(device.context)).toBe(expectedResult);
  });
});
