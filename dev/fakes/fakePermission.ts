import type { Permission, PermissionStatus } from '@/lib/dependencies';

export interface FakePermission extends Permission {
  status: PermissionStatus;
  /** The status after the user answers the system prompt. */
  promptResult: PermissionStatus;
  promptCount: number;
}

export function createFakePermission(status: PermissionStatus): FakePermission {
  const permission: FakePermission = {
    status,
    promptResult: 'granted',
    promptCount: 0,
    getStatus: async () => permission.status,
    requestAccess: async () => {
      if (permission.status === 'requestable') {
        permission.promptCount += 1;
        permission.status = permission.promptResult;
      }
      return permission.status;
    },
  };
  return permission;
}
