import { router, useSegments } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { isModalRoute } from '@/constants/navigation';
import { findNotificationTarget, type NotificationTarget } from '@/lib/services/notificationTarget';

import { useDependencies } from './useDependencies';
import { useOpenTab } from './useOpenTab';
import { useServiceContextLoader } from './useServiceContextLoader';

/** Handles a tap only once no modal is open, because a modal can hold unsaved input. */
export function useNotificationTaps(): void {
  const { notificationScheduler } = useDependencies();
  const loadContext = useServiceContextLoader();
  const openTab = useOpenTab();
  const isModalOpen = isModalRoute(useSegments().join('/'));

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
        break;
      case 'current':
        break;
    }
  }

  const handleTap = useEffectEvent((notificationId: string) => {
    loadContext()
      .then((context) => openTarget(findNotificationTarget(context, notificationId)))
      // The Journal shows a database failure with its retry, and the query cache logs it.
      .catch(() => openTab('/'));
  });

  useEffect(
    () => (isModalOpen ? undefined : notificationScheduler.subscribeToTaps(handleTap)),
    [isModalOpen, notificationScheduler],
  );
}
