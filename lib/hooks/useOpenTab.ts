import { router, useSegments } from 'expo-router';

/** Above the tabs, `navigate` would push a second tab bar, so the stack is dismissed instead. */
export function useOpenTab(): (pathname: '/' | '/first-aid') => void {
  const isInsideTabs = useSegments()[0] === '(tabs)';
  return isInsideTabs ? router.navigate : router.dismissTo;
}
