import type { ReactElement } from 'react';

import { useAppLifecycle } from '@/lib/hooks/useAppLifecycle';
import { useDraftSweep } from '@/lib/hooks/useDraftSweep';
import { useNotificationTaps } from '@/lib/hooks/useNotificationTaps';

import { AppStack } from './AppStack';

/** Mounts the launch work together with the navigator, which a notification tap needs. */
export function RootStack(): ReactElement {
  useAppLifecycle();
  useNotificationTaps();
  useDraftSweep();
  return <AppStack />;
}
