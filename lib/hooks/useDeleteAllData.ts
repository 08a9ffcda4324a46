import { deleteAllData } from '@/lib/services/deleteAllData';

import { useCapturedPhotoStore } from './useCapturedPhotoStore';
import { useServiceMutation } from './useServiceMutation';
import type { Task } from './useTask';

/** Also clears the data in memory. Only mounted queries are cached, and the write reloads them. */
export function useDeleteAllData(): Task<void, void> {
  return useServiceMutation((context) => {
    useCapturedPhotoStore.setState(useCapturedPhotoStore.getInitialState());
    return deleteAllData(context);
  });
}
