import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import { AppProviders } from '@/components/AppProviders';

const routeContext = require.context('./app', true, /\.tsx$/);

export function AppRoot(): ReactElement {
  return (
    <AppProviders>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
