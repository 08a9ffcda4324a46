import type { PositionProvider } from '@/lib/dependencies';
import type { Position } from '@/lib/domain/risk/position';

import type { FakePermission } from './fakePermission';

export interface FakePositionProvider extends PositionProvider {
  permission: FakePermission;
  /** A watch reports it after `fixDelayMs` and then every second. Null yields no fix. */
  position: Position | null;
  fixDelayMs: number;
  isServiceEnabled: boolean;
  subscriptionCount: number;
}

const FIX_INTERVAL_MS = 1000;

export function createFakePositionProvider(
  permission: FakePermission,
  position: Position | null,
): FakePositionProvider {
  const provider: FakePositionProvider = {
    permission,
    position,
    fixDelayMs: 600,
    isServiceEnabled: true,
    subscriptionCount: 0,
    areServicesEnabled: async () => provider.isServiceEnabled,
    watchPosition: async (onPosition) => {
      provider.subscriptionCount += 1;
      let timeoutId = setTimeout(reportFix, provider.fixDelayMs);

      function reportFix(): void {
        timeoutId = setTimeout(reportFix, FIX_INTERVAL_MS);
        if (provider.position) {
          onPosition(provider.position);
        }
      }

      return () => {
        provider.subscriptionCount -= 1;
        clearTimeout(timeoutId);
      };
    },
  };
  return provider;
}
