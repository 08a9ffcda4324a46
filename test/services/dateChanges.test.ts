import { getBiteTime } from '@/lib/domain/biteTimes';
import { createFormatters } from '@/lib/i18n/createFormatters';
import { updateSettings } from '@/lib/services/settings';
import { addBite, addCheckIn, editBite, loadBite } from '@/test/support/journalRecords';
import { setTimeZone } from '@/test/support/setTimeZone';
import {
  createTestDevice,
  launchServices,
  listPendingNotifications,
} from '@/test/support/testDevice';

let device;
let biteId;

beforeEach(async () => {
  device = await createTestDevice('2027-06-01T00:30');
  biteId = await addBite(device);
});

function launchAt(localTime) {
  device.now = new Date(localTime);
  return launchServices(device);
}

function findReminder(dayOffset) {
  return loadBite(device, biteId).reminders.find((reminder) => reminder.dayOffset === dayOffset);
}

describe('correcting a bite from 1 June to 31 May', () => {
  const OPEN_ON_7_JUNE = { status: 'scheduled', dueAt: '2027-06-07T17:00:00.000Z' };

  it('leaves day 7 open after a check-in on 5 June', async () => {
    await launchAt('2027-06-05T12:00');
    await addCheckIn(device, biteId);

    await editBite(device, biteId, { bittenAt: new Date('2027-05-31T12:00') });

    expect(findReminder(7)).toMatchObject(OPEN_ON_7_JUNE);
  });

  it('leaves day 7 overdue on 8 June', async () => {
    await launchAt('2027-06-08T12:00');

    await editBite(device, biteId, { bittenAt: new Date('2027-05-31T12:00') });

    expect(findReminder(7)).toMatchObject(OPEN_ON_7_JUNE);
  });
});

describe('a wrong clock', () => {
  it('has cancelled no notification once it is corrected', async () => {
    await launchAt('2027-08-01T12:00');

    await launchAt('2027-06-01T12:00');

    expect(await listPendingNotifications(device)).toHaveLength(6);
  });

  it('does not let a green check-in in the future hide a red one', async () => {
    await launchAt('2027-06-05T12:00');
    await addCheckIn(device, biteId);
    await launchAt('2027-06-04T12:00');

    await addCheckIn(device, biteId, { severities: { stiff_neck: 1 } });

    expect(loadBite(device, biteId).currentLevel).toBe('red');
  });

  it('lets a check-in count again once its time has come', async () => {
    await launchAt('2027-06-05T12:00');
    await addCheckIn(device, biteId, { severities: { fever: 2 } });
    await launchAt('2027-06-04T12:00');

    await launchAt('2027-06-05T12:00');

    expect(loadBite(device, biteId).currentLevel).toBe('red');
  });
});

it("keeps today's notification when the reminder time moves into the past", async () => {
  await launchAt('2027-06-04T12:00');

  updateSettings(device.context, { reminderHour: 8 });

  expect((await listPendingNotifications(device))[0].date).toEqual(new Date('2027-06-04T19:00'));
});

describe('a bite at 00:30 in Berlin, opened in London', () => {
  beforeEach(() => {
    setTimeZone('Europe/London');
    return launchAt('2027-06-02T12:00');
  });

  it('shows its original date and time', () => {
    const { formatDateTime } = createFormatters('en', device.context.t);

    expect(formatDateTime(getBiteTime(loadBite(device, biteId)))).toBe('1 June 2027, 00:30');
  });

  it('is due on the same day, at 19:00 in London', () => {
    expect(findReminder(3).dueAt).toBe('2027-06-04T18:00:00.000Z');
  });

  it('keeps its offset when another field is edited', async () => {
    await editBite(device, biteId, { note: 'Edited' });

    expect(loadBite(device, biteId).bittenAtOffset).toBe(120);
  });
});
