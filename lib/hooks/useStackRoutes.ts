import { useNavigationContainerRef } from 'expo-router';
import { useCallback } from 'react';

interface StackRoute {
  name: string;
  params?: { biteId?: string };
}

/** Returns a function that lists the screens of the root stack, lowest first. */
export function useStackRoutes(): () => StackRoute[] {
  const container = useNavigationContainerRef();
  // expo-router wraps the root stack in a navigator with one route.
  return useCallback(
    () => (container.isReady() ? container.getRootState().routes[0]?.state?.routes : null) ?? [],
    [container],
  );
}
