import type { NativeStackNavigationOptions } from 'expo-router';

export const TABS = [
  {
    routeName: 'index',
    labelKey: 'common.tabs.journal',
    icon: 'journal',
    selectedIcon: 'journalFilled',
  },
  { routeName: 'tools', labelKey: 'common.tabs.tools', icon: 'tools', selectedIcon: 'toolsFilled' },
  {
    routeName: 'first-aid',
    labelKey: 'common.tabs.firstAid',
    icon: 'firstAid',
    selectedIcon: 'firstAidFilled',
  },
  {
    routeName: 'settings',
    labelKey: 'common.tabs.settings',
    icon: 'settings',
    selectedIcon: 'settingsFilled',
  },
] as const;

const ROUTE_OPTIONS: Record<string, NativeStackNavigationOptions> = {
  '(tabs)': { headerShown: false },
  index: { headerShown: false },
  'bite/new': { presentation: 'modal' },
  'bite/[biteId]/edit': { presentation: 'modal' },
  'bite/[biteId]/check-in': { presentation: 'modal' },
  'bite/[biteId]/edit-check-in': { presentation: 'modal' },
  'check-in': { presentation: 'modal' },
  'doctor-visit': { presentation: 'modal' },
  'people/[personId]': { presentation: 'modal' },
  'data/restore': { presentation: 'modal' },
  camera: { presentation: 'fullScreenModal', headerShown: false },
  analyse: { presentation: 'fullScreenModal' },
  'guide/[guideId]': { presentation: 'fullScreenModal' },
};

/** Returns the options that a native stack needs before the screen of `routeName` mounts. */
export function getRouteOptions(routeName: string): NativeStackNavigationOptions {
  // Modals link to these pages, so they open the same way from the tabs.
  if (routeName.startsWith('help/')) {
    return { presentation: 'modal' };
  }
  return ROUTE_OPTIONS[routeName] ?? {};
}

export function isModalRoute(routeName: string): boolean {
  return getRouteOptions(routeName).presentation !== undefined;
}
