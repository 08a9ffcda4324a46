import { screen } from '@testing-library/react-native';
import Constants from 'expo-constants';

import { selectSettings } from '@/lib/db/settingQueries';
import { addBite } from '@/test/support/journalRecords';
import { renderApp } from '@/test/support/renderApp';
import {
  createTestDevice,
  failNextStatement,
  listPendingNotifications,
} from '@/test/support/testDevice';
import { pickDateTime, pressButton, pressControl } from '@/test/support/userActions';

let device;

function renderSettings() {
  return renderApp({ device, initialUrl: '/settings' });
}

beforeEach(async () => {
  device = await createTestDevice();
  await addBite(device, { personName: 'Mia' });
});

describe('reminder settings', () => {
  beforeEach(renderSettings);

  it('cancel the notifications when switched off', async () => {
    await pressControl('switch', 'Check-in reminders');

    expect(await listPendingNotifications(device)).toEqual([]);
  });

  it('schedule the notifications when switched on again', async () => {
    await pressControl('switch', 'Check-in reminders');

    await pressControl('switch', 'Check-in reminders');

    expect(await listPendingNotifications(device)).toHaveLength(6);
  });

  it('move the notifications to a new time of day', async () => {
    await pickDateTime('Time of day, 19:00', '2027-06-10T07:45');

    expect((await listPendingNotifications(device))[0].date).toEqual(new Date('2027-06-13T07:45'));
  });

  it('report a failed write and keep the stored value', async () => {
    failNextStatement(device, 'insert into "setting"');

    await pressControl('switch', 'Check-in reminders');

    expect(screen.getByRole('alert')).toHaveTextContent(/could not be saved/);
    expect(screen.getByRole('switch', { name: 'Check-in reminders' })).toBeChecked();
  });
});

describe('the notification notice', () => {
  it('schedules the notifications once the user allows them', async () => {
    device.dependencies.notificationScheduler.permission.status = 'requestable';
    await renderSettings();

    await pressButton('Allow notifications');

    expect(await listPendingNotifications(device)).toHaveLength(6);
  });

  it('opens the system settings when notifications are blocked', async () => {
    device.dependencies.notificationScheduler.permission.status = 'denied';
    const openSystemSettings = jest.spyOn(device.dependencies, 'openSystemSettings');
    await renderSettings();

    await pressButton('Open system settings');

    expect(openSystemSettings).toHaveBeenCalledTimes(1);
  });

  it('is hidden while reminders are off', async () => {
    device.dependencies.notificationScheduler.permission.status = 'denied';
    await renderSettings();

    await pressControl('switch', 'Check-in reminders');

    expect(screen.queryByText('Notifications are blocked')).toBeNull();
  });
});

describe('crash reports', () => {
  beforeEach(renderSettings);

  it('are off by default', () => {
    expect(screen.getByRole('switch', { name: 'Crash reports' })).not.toBeChecked();
  });

  it('store the consent', async () => {
    await pressControl('switch', 'Crash reports');

    expect(selectSettings(device.context.database).crashReportsOn).toBe(true);
  });
});

describe('About', () => {
  it('shows the version of the app config', async () => {
    Constants.expoConfig.version = '1.2.3';

    await renderApp({ device, initialUrl: '/settings/about' });

    expect(screen.getByText('Version 1.2.3')).toBeOnTheScreen();
  });

  it('opens when the journal cannot be read', async () => {
    device.dependencies.openDatabase = () => Promise.reject(new Error('disk I/O error'));
    await renderSettings();

    await pressButton(/^About/);

    expect(screen.getByText('© GeoBasis-DE / BKG 2017 (Daten verändert)')).toBeOnTheScreen();
  });
});

it.each([
  ['/settings', /^Export PDF/, '/export'],
  ['/settings', /^Save a backup/, '/data/backup'],
  ['/settings', /^Restore/, '/data/restore'],
  ['/settings/about', /^Medical sources/, '/help/sources'],
])('on %s, the row %s opens %s', async (initialUrl, rowName, expectedPathname) => {
  const view = await renderApp({ device, initialUrl });

  await pressButton(rowName);

  expect(view.getPathname()).toBe(expectedPathname);
});
