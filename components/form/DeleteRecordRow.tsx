import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationDialog } from '@/components/ui/ConfirmationDialog';
import { ListRow } from '@/components/ui/ListRow';
import type { Task } from '@/lib/hooks/useTask';

interface DeleteRecordRowProps {
  messageGroup: 'biteDetail' | 'checkIn';
  deleteTask: Task<void, void>;
}

export function DeleteRecordRow({ messageGroup, deleteTask }: DeleteRecordRowProps): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListRow
        isDestructive
        icon="delete"
        title={t(`${messageGroup}.delete.action`)}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmationDialog
        isVisible={isConfirming && !deleteTask.isSuccess}
        title={t(`${messageGroup}.delete.title`)}
        message={t(`${messageGroup}.delete.message`)}
        confirmLabel={t('common.delete')}
        errorMessage={deleteTask.error ? t(`${messageGroup}.delete.error`) : undefined}
        isBusy={deleteTask.isPending}
        onConfirm={deleteTask.runTask}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
