import { router, useSegments } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { isModalRoute } from '@/constants/navigation';
import { findNotificationTarget } from '@/lib/services/notificationTarget';

import { useDependencies } from './useDependencies';
import { useOpenTab } from './useOpenTab';
import { useServiceContextLoader } from './useServiceContextLoader';

/** Handles a tap only once no modal is open, because a modal can hold unsaved input. */
export function useNotificationTaps(): void {
  const { notificationScheduler } = useDependencies();
  const loadContext = useServiceContextLoader();
  const openTab = useOpenTab();
  const isModalOpen = isModalRoute(useSegments().join('/'));

  async function openTarget(notificationId: string): Promise<void> {
    const pathname = findNotificationTarget(await loadContext(), notificationId);
    if (pathname !== null) {
      router.push(pathname);
    }
  }

  const handleTap = useEffectEvent((notificationId: string) => {
    // The Journal shows a database failure with its retry, and the query cache logs it.
    openTarget(notificationId).catch(() => openTab('/'));
  });

  useEffect(
    () => (isModalOpen ? undefined : notificationScheduler.subscribeToTaps(handleTap)),
    [isModalOpen, notificationScheduler],
  );
}
