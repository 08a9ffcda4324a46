import type { PositionProvider } from '@/lib/dependencies';
import type { Position } from '@/lib/domain/risk/position';

import type { FakePermission } from './fakePermission';

export interface FakePositionProvider extends PositionProvider {
  permission: FakePermission;
  /** Null never yields a fix. */
  position: Position | null;
  fixDelayMs: number;
  isServiceEnabled: boolean;
  subscriptionCount: number;
}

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
      const timeoutId = setTimeout(() => {
        if (provider.position) {
          onPosition(provider.position);
        }
      }, provider.fixDelayMs);
      return () => {
        provider.subscriptionCount -= 1;
        clearTimeout(timeoutId);
      };
    },
  };
  return provider;
}
