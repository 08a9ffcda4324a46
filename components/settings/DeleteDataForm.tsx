import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CountTiles } from '@/components/journal/CountTiles';
import { Button } from '@/components/ui/Button';
import { Card, CardBody } from '@/components/ui/Card';
import { FieldError } from '@/components/ui/FieldError';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import type { RecordCounts } from '@/lib/db/journalQueries';
import { matchesConfirmationWord } from '@/lib/domain/confirmationWord';
import type { Task } from '@/lib/hooks/useTask';
import { PartialDeletionError } from '@/lib/services/deleteAllData';

interface DeleteDataFormProps {
  counts: RecordCounts;
  deleteTask: Task<void, void>;
}

export function DeleteDataForm({ counts, deleteTask }: DeleteDataFormProps): ReactElement {
  const { t } = useTranslation();
  const [typedText, setTypedText] = useState('');
  const word = t('settings.deleteAll.confirmationWord');
  const failure = deleteTask.error instanceof PartialDeletionError ? 'partial' : 'failed';

  const footer = (
    <>
      <FieldError message={deleteTask.error ? t(`settings.deleteAll.${failure}`) : undefined} />
      <Button
        variant="danger"
        label={deleteTask.error ? t('common.retry') : t('settings.deleteAll.action')}
        isDisabled={!matchesConfirmationWord(typedText, word)}
        isBusy={deleteTask.isPending}
        onPress={deleteTask.runTask}
      />
    </>
  );
  return (
    <Screen title={t('settings.deleteAll.title')} footer={footer}>
      <Notice
        tone="red"
        icon="warningFilled"
        title={t('settings.deleteAll.warningTitle')}
        message={t('settings.deleteAll.warningMessage')}
      >
        {counts.biteCount > 0 && (
          <Button
            isCompact
            variant="surface"
            label={t('settings.deleteAll.backupFirst')}
            onPress={() => router.navigate('/data/backup')}
          />
        )}
      </Notice>
      <CountTiles counts={counts} />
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
