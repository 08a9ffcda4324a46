import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { findNotificationTarget, type NotificationTarget } from '@/lib/services/notifications';

import { useDependencies } from './useDependencies';
import { useOpenTab } from './useOpenTab';
import { useServiceContext } from './useServiceContext';

export function useNotificationTaps(): void {
  const { notificationScheduler } = useDependencies();
  const loadContext = useServiceContext();
  const openTab = useOpenTab();

  function openTarget(target: NotificationTarget): void {
    switch (target.screen) {
      case 'checkIn':
        router.push({
          pathname: '/bite/[biteId]/check-in',
          params: { biteId: target.biteId, source: 'reminder' },
        });
        break;
      case 'missingRecord':
        router.push('/missing');
        break;
      case 'journal':
        openTab('/');
    }
  }

  const handleTap = useEffectEvent((notificationId: string) => {
    loadContext()
      .then((context) => openTarget(findNotificationTarget(context, notificationId)))
      // The Journal shows a database failure with its retry.
      .catch(() => openTab('/'));
  });

  useEffect(() => notificationScheduler.subscribeToTaps(handleTap), [notificationScheduler]);
}
