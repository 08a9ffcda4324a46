import { deleteAllData } from '@/lib/services/deleteAllData';

import { useDraftTransferStore } from './useDraftTransferStore';
import { useServiceMutation } from './useServiceMutation';
import type { Task } from './useTask';

/** Also clears the data in memory. Only mounted queries are cached, and the write reloads them. */
export function useDeleteAllData(): Task<void, void> {
  return useServiceMutation((context) => {
    useDraftTransferStore.setState(useDraftTransferStore.getInitialState());
    return deleteAllData(context);
  });
}
