import { useQuery } from '@tanstack/react-query';

import type { Permission, PermissionStatus } from '@/lib/dependencies';

import { useTask } from './useTask';

interface PermissionState {
  /** Undefined until the first read. */
  status: PermissionStatus | undefined;
  requestAccess: () => void;
}

/** The status is read again on foreground, when the user may return from the system settings. */
export function usePermission(name: string, permission: Permission): PermissionState {
  const { data, isError, refetch } = useQuery({
    queryKey: ['permission', name],
    queryFn: permission.getStatus,
  });
  const { runTask } = useTask(permission.requestAccess, { onSettled: () => refetch() });
  return { status: isError ? 'denied' : data, requestAccess: runTask };
}
