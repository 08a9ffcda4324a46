import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import { AppProviders } from '@/components/AppProviders';
import type { Dependencies } from '@/lib/dependencies';

const routeContext = require.context('./app', true, /\.tsx$/);

interface AppRootProps {
  dependencies: Dependencies;
}

export function AppRoot({ dependencies }: AppRootProps): ReactElement {
  return (
    <AppProviders dependencies={dependencies}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
