import { useNavigation } from 'expo-router';
import { useEffect } from 'react';

import { MODAL_TRANSITION_MS } from '@/components/ui/SheetModal';
import { useServiceMutation } from '@/lib/hooks/useServiceMutation';
import type { Task } from '@/lib/hooks/useTask';
import type { ServiceContext } from '@/lib/services/serviceContext';

/** Deletes the record of the current screen, and leaves once the confirmation has faded out. */
export function useDeleteTask(
  deleteRecord: (context: ServiceContext) => Promise<void>,
): Task<void, void> {
  const navigation = useNavigation();
  const deleteTask = useServiceMutation(deleteRecord);

  useEffect(() => {
    if (!deleteTask.isSuccess) {
      return;
    }
    const timeoutId = setTimeout(() => navigation.goBack(), MODAL_TRANSITION_MS);
    return () => clearTimeout(timeoutId);
  }, [deleteTask.isSuccess, navigation]);

  return deleteTask;
}
