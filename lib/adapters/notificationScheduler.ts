import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { NotificationRequest, NotificationScheduler } from '@/lib/dependencies';

import { createPermission } from './createPermission';

const CHANNEL_ID = 'reminders';

const FOREGROUND_BEHAVIOR: Notifications.NotificationBehavior = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

async function registerChannel(channelName: string): Promise<void> {
  if (Platform.OS !== 'android') {
    return;
  }
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: channelName,
    importance: Notifications.AndroidImportance.DEFAULT,
    lockscreenVisibility: Notifications.AndroidNotificationVisibility.PRIVATE,
  });
}

async function scheduleNotification({ id, date, title, body }: NotificationRequest): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body },
    // A trigger that has `channelId` but no `type` fires immediately.
    trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL_ID },
  });
}

async function listPendingIds(): Promise<string[]> {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  return requests.map((request) => request.identifier);
}

async function listDeliveredIds(): Promise<string[]> {
  const notifications = await Notifications.getPresentedNotificationsAsync();
  return notifications.map((notification) => notification.request.identifier);
}

/**
 * The native module stores each response before it emits the event. Consuming only the stored one
 * reports a launch tap once, whether its event fires before or after the subscription.
 */
function subscribeToTaps(listener: (notificationId: string) => void): () => void {
  function consumeLastResponse(): void {
    const response = Notifications.getLastNotificationResponse();
    if (response) {
      Notifications.clearLastNotificationResponse();
      listener(response.notification.request.identifier);
    }
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(consumeLastResponse);
  consumeLastResponse();
  return () => subscription.remove();
}

/** Also installs the handler without which no notification is shown in the foreground. */
export function createNotificationScheduler(): NotificationScheduler {
  Notifications.setNotificationHandler({
    handleNotification: () => Promise.resolve(FOREGROUND_BEHAVIOR),
  });
  return {
    permission: createPermission(
      Notifications.getPermissionsAsync,
      Notifications.requestPermissionsAsync,
    ),
    registerChannel,
    scheduleNotification,
    cancelNotification: Notifications.cancelScheduledNotificationAsync,
    cancelAllNotifications: Notifications.cancelAllScheduledNotificationsAsync,
    listPendingIds,
    listDeliveredIds,
    dismissNotification: Notifications.dismissNotificationAsync,
    subscribeToTaps,
  };
}
