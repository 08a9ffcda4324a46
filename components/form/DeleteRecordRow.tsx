import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardBody } from '@/components/ui/Card';
import { ConfirmationDialog } from '@/components/ui/ConfirmationDialog';
import { FieldError } from '@/components/ui/FieldError';
import { ListRow } from '@/components/ui/ListRow';
import { useSheet } from '@/components/ui/useSheet';
import type { Task } from '@/lib/hooks/useTask';

interface DeleteRecordRowProps {
  messageGroup: 'biteDetail' | 'biteDetail.rash' | 'checkIn' | 'doctorVisit' | 'people';
  deleteTask: Task<void, void>;
}

/** Asks, deletes the record of the current screen, and leaves the screen. */
export function DeleteRecordRow({ messageGroup, deleteTask }: DeleteRecordRowProps): ReactElement {
  const { t } = useTranslation();
  const { sheetState, openSheet, closeSheet } = useSheet();

  function askForConfirmation(): void {
    deleteTask.resetTask();
    openSheet();
  }

  return (
    <>
      {deleteTask.error && (
        <CardBody>
          <FieldError message={t(`${messageGroup}.delete.error`)} />
        </CardBody>
      )}
      <ListRow
        isDestructive
        icon="delete"
        title={t(`${messageGroup}.delete.action`)}
        isDisabled={deleteTask.isPending}
        onPress={askForConfirmation}
      />
      <ConfirmationDialog
        {...sheetState}
        title={t(`${messageGroup}.delete.title`)}
        message={t(`${messageGroup}.delete.message`)}
        confirmLabel={t('common.delete')}
        onConfirm={() => closeSheet(() => deleteTask.runTask(undefined, router.back))}
      />
    </>
  );
}
