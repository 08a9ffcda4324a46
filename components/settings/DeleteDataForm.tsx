import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CountTiles } from '@/components/journal/CountTiles';
import { getReadErrorCause } from '@/components/states/ReadErrorState';
import { TaskProgress } from '@/components/states/TaskProgress';
import { Button } from '@/components/ui/Button';
import { Card, CardBody } from '@/components/ui/Card';
import { FieldError } from '@/components/ui/FieldError';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import type { RecordCounts } from '@/lib/db/journalQueries';
import { matchesConfirmationWord } from '@/lib/domain/confirmationWord';
import { useDirectoryBackup } from '@/lib/hooks/useDirectoryBackup';
import type { Task } from '@/lib/hooks/useTask';
import { PartialDeletionError } from '@/lib/services/deleteAllData';

import { SaveBackupError } from './SaveBackupError';
import { SavedBackupNotice } from './SavedBackupNotice';

interface DeleteDataFormProps {
  /** Undefined when the journal cannot be read. */
  counts: RecordCounts | undefined;
  readError: Error | null;
  deleteTask: Task<void, void>;
}

/** It offers no share sheet: the deletion would remove the file while its recipient reads it. */
export function DeleteDataForm({
  counts,
  readError,
  deleteTask,
}: DeleteDataFormProps): ReactElement {
  const { t } = useTranslation();
  const [typedText, setTypedText] = useState('');
  const backup = useDirectoryBackup();
  const word = t('settings.deleteAll.confirmationWord');
  const failure = deleteTask.error instanceof PartialDeletionError ? 'partial' : 'failed';

  const footer =
    backup.progress === null ? (
      <>
        {!deleteTask.error && <SaveBackupError error={backup.error} />}
        <FieldError message={deleteTask.error ? t(`settings.deleteAll.${failure}`) : undefined} />
        <Button
          variant="danger"
          label={deleteTask.error ? t('common.retry') : t('settings.deleteAll.action')}
          isDisabled={!matchesConfirmationWord(typedText, word)}
          isBusy={deleteTask.isPending}
          onPress={deleteTask.runTask}
        />
      </>
    ) : (
      <TaskProgress label={t('backup.progress.saving')} progress={backup.progress} />
    );
  return (
    <Screen title={t('settings.deleteAll.title')} footer={footer}>
      <Notice
        tone="red"
        icon="warningFilled"
        title={t('settings.deleteAll.warningTitle')}
        message={t('settings.deleteAll.warningMessage')}
      >
        {counts?.hasRecords && !backup.result && (
          <Button
            isCompact
            variant="surface"
            label={t('settings.deleteAll.backupFirst')}
            isDisabled={backup.progress !== null || deleteTask.isPending}
            onPress={backup.saveBackup}
          />
        )}
      </Notice>
      {backup.result && <SavedBackupNotice backup={backup.result} />}
      {counts && <CountTiles counts={counts} />}
      {readError && (
        <Notice
          tone="yellow"
          title={t('settings.deleteAll.noBackupTitle')}
          message={t(`settings.deleteAll.noBackup.${getReadErrorCause(readError)}`)}
        />
      )}
      <Card>
        <CardBody>
          <TextField
            label={t('settings.deleteAll.confirmationLabel', { word })}
            hint={t('settings.deleteAll.sharedFiles')}
            value={typedText}
            onChangeText={setTypedText}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
          />
        </CardBody>
      </Card>
    </Screen>
  );
}
