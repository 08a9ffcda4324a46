import type { PermissionResponse } from 'expo';

import type { Permission, PermissionStatus } from '@/lib/dependencies';

// `status` is not used: Android 13 reports `denied` for notifications before the first prompt.
function toPermissionStatus({ granted, canAskAgain }: PermissionResponse): PermissionStatus {
  if (granted) {
    return 'granted';
  }
  return canAskAgain ? 'requestable' : 'denied';
}

export function createPermission(
  getPermission: () => Promise<PermissionResponse>,
  requestPermission: () => Promise<PermissionResponse>,
): Permission {
  return {
    getStatus: async () => toPermissionStatus(await getPermission()),
    requestAccess: async () => toPermissionStatus(await requestPermission()),
  };
}
