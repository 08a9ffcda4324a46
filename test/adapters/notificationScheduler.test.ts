import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createNotificationScheduler } from '@/lib/adapters/notificationScheduler';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  AndroidNotificationVisibility: { PRIVATE: 2 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const REQUEST = {
  id: 'reminder-2027-06-13',
  date: new Date(2027, 5, 13, 18),
  title: 'Check-in',
  body: 'A check-in is due.',
};

let scheduler;
let responseListeners;

function emitResponse(response) {
  responseListeners.forEach((listener) => listener(response));
}

/** Stores the response and then emits the event, as both native modules do. */
function tapNotification(identifier) {
  const response = { notification: { request: { identifier } } };
  Notifications.getLastNotificationResponse.mockReturnValue(response);
  emitResponse(response);
}

beforeEach(() => {
  jest.resetAllMocks();
  responseListeners = new Set();
  Notifications.addNotificationResponseReceivedListener.mockImplementation((listener) => {
    responseListeners.add(listener);
    return { remove: () => responseListeners.delete(listener) };
  });
  Notifications.clearLastNotificationResponse.mockImplementation(() =>
    Notifications.getLastNotificationResponse.mockReturnValue(null),
  );
  scheduler = createNotificationScheduler();
});

describe('notificationScheduler', () => {
  const channel = {
    name: 'Reminders',
    importance: Notifications.AndroidImportance.DEFAULT,
    lockscreenVisibility: Notifications.AndroidNotificationVisibility.PRIVATE,
  };
  const expectedChannelCalls = Platform.select({ ios: [], android: [['reminders', channel]] });

  it('creates a channel on Android only', async () => {
    await scheduler.registerChannel('Reminders');

    expect(Notifications.setNotificationChannelAsync.mock.calls).toEqual(expectedChannelCalls);
  });

  it('schedules a date trigger on the channel under the given id', async () => {
    await scheduler.scheduleNotification(REQUEST);

    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: REQUEST.id,
      content: { title: REQUEST.title, body: REQUEST.body },
      trigger: { type: 'date', date: REQUEST.date, channelId: 'reminders' },
    });
  });

  it('shows a notification while the app is in the foreground', async () => {
    const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

    expect(await handleNotification()).toMatchObject({
      shouldShowBanner: true,
      shouldShowList: true,
    });
  });

  it('lists the ids of pending requests', async () => {
    Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([{ identifier: 'a' }]);

    expect(await scheduler.listPendingIds()).toEqual(['a']);
  });

  it('lists the ids of delivered notifications', async () => {
    Notifications.getPresentedNotificationsAsync.mockResolvedValue([
      { request: { identifier: 'a' } },
    ]);

    expect(await scheduler.listDeliveredIds()).toEqual(['a']);
  });

  it.each([
    [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
    [{ status: 'undetermined', granted: false, canAskAgain: true }, 'requestable'],
    [{ status: 'denied', granted: false, canAskAgain: true }, 'requestable'],
    [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
  ])('reports the permission %j as %s', async (response, expectedStatus) => {
    Notifications.getPermissionsAsync.mockResolvedValue(response);

    expect(await scheduler.permission.getStatus()).toBe(expectedStatus);
  });
});

describe('notificationScheduler.subscribeToTaps', () => {
  const listener = jest.fn();

  it('reports the tap that launched the app', () => {
    tapNotification('a');

    scheduler.subscribeToTaps(listener);

    expect(listener.mock.calls).toEqual([['a']]);
  });

  it('reports the launch tap once when its event arrives after the subscription', () => {
    tapNotification('a');
    const response = Notifications.getLastNotificationResponse();
    scheduler.subscribeToTaps(listener);

    emitResponse(response);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('reports each tap while the app runs', () => {
    scheduler.subscribeToTaps(listener);

    tapNotification('a');
    tapNotification('b');

    expect(listener.mock.calls).toEqual([['a'], ['b']]);
  });

  it('does not repeat a tap to a later subscriber', () => {
    scheduler.subscribeToTaps(jest.fn());
    tapNotification('a');

    scheduler.subscribeToTaps(listener);

    expect(listener).not.toHaveBeenCalled();
  });

  it('reports nothing after unsubscribing', () => {
    const unsubscribe = scheduler.subscribeToTaps(listener);

    unsubscribe();
    tapNotification('a');

    expect(listener).not.toHaveBeenCalled();
  });
});
