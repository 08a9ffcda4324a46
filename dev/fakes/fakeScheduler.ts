import type { NotificationRequest, NotificationScheduler } from '@/lib/dependencies';

import type { FakePermission } from './fakePermission';

export interface FakeScheduler extends NotificationScheduler {
  permission: FakePermission;
  pendingRequests: Map<string, NotificationRequest>;
  deliverNotification: (id: string) => void;
  /** Without a subscriber, the tap is retained, like the tap that launches the app. */
  tapNotification: (id: string) => void;
}

export function createFakeScheduler(permission: FakePermission): FakeScheduler {
  const pendingRequests = new Map<string, NotificationRequest>();
  const deliveredIds = new Set<string>();
  const retainedTapIds: string[] = [];
  let tapListener: ((id: string) => void) | null = null;

  function reportTaps(): void {
    if (tapListener) {
      retainedTapIds.splice(0).forEach(tapListener);
    }
  }

  return {
    permission,
    pendingRequests,
    registerChannel: async () => undefined,
    scheduleNotification: async (request) => {
      pendingRequests.set(request.id, request);
    },
    cancelNotification: async (id) => {
      pendingRequests.delete(id);
    },
    cancelAllNotifications: async () => pendingRequests.clear(),
    listPendingIds: async () => [...pendingRequests.keys()],
    listDeliveredIds: async () => [...deliveredIds],
    dismissNotification: async (id) => {
      deliveredIds.delete(id);
    },
    subscribeToTaps: (listener) => {
      tapListener = listener;
      reportTaps();
      return () => {
        tapListener = null;
      };
    },
    deliverNotification: (id) => {
      pendingRequests.delete(id);
      deliveredIds.add(id);
    },
    tapNotification: (id) => {
      retainedTapIds.push(id);
      reportTaps();
    },
  };
}
