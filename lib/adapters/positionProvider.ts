import * as Location from 'expo-location';
import { Platform } from 'react-native';

import type { PositionProvider } from '@/lib/dependencies';
import type { Position } from '@/lib/domain/risk/position';

import { createPermission } from './createPermission';

const WATCH_OPTIONS: Location.LocationOptions = {
  // Android's default accuracy uses Wi-Fi and cell data only, so it fails without a signal.
  accuracy: Location.Accuracy.High,
  // Declining Google's location service dialog rejects the request even when GPS works.
  mayShowUserSettingsDialog: false,
};

const MAX_FIX_AGE_MS = 60_000;

/** On iOS a watch can start with the last known fix, which may be from another district. */
function isStaleFix({ timestamp }: Location.LocationObject): boolean {
  return Platform.OS === 'ios' && Date.now() - timestamp > MAX_FIX_AGE_MS;
}

/** A watch, unlike `getCurrentPositionAsync`, is cancellable and ignores transient iOS errors. */
async function watchPosition(
  onPosition: (position: Position) => void,
  onError: (error: Error) => void,
): Promise<() => void> {
  const { ios, android } = await Location.getForegroundPermissionsAsync();
  const isApproximate = ios?.accuracy === 'reduced' || android?.accuracy === 'coarse';
  const subscription = await Location.watchPositionAsync(
    WATCH_OPTIONS,
    (fix) => {
      // iOS updates an approximate fix only a few times an hour.
      if (isApproximate || !isStaleFix(fix)) {
        const { latitude, longitude, accuracy } = fix.coords;
        onPosition({ lat: latitude, lon: longitude, accuracyMeters: accuracy, isApproximate });
      }
    },
    (reason) => onError(new Error(reason)),
  );
  return () => subscription.remove();
}

export const positionProvider: PositionProvider = {
  permission: createPermission(
    Location.getForegroundPermissionsAsync,
    Location.requestForegroundPermissionsAsync,
  ),
  areServicesEnabled: Location.hasServicesEnabledAsync,
  watchPosition,
};
