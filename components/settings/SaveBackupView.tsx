import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BackupScene } from '@/components/illustrations/states/BackupScene';
import { CountTiles } from '@/components/journal/CountTiles';
import { TaskProgress } from '@/components/states/TaskProgress';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { InfoCard } from '@/components/ui/InfoCard';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScreenIntroduction } from '@/components/ui/ScreenIntroduction';
import { Section } from '@/components/ui/Section';
import { BACKUP_SIZE_LIMITS } from '@/lib/backup/archiveLimits';
import { BackupError } from '@/lib/backup/backupError';
import type { RecordCounts } from '@/lib/db/journalQueries';
import { useCancellableProgress } from '@/lib/hooks/useCancellableProgress';
import { useDependencies } from '@/lib/hooks/useDependencies';
import { useServiceMutation } from '@/lib/hooks/useServiceMutation';
import { useTask } from '@/lib/hooks/useTask';
import { BACKUP_MIME_TYPE, createBackup } from '@/lib/services/createBackup';

const TRANSFER_STEPS = [
  { icon: 'share', name: 'send' },
  { icon: 'restore', name: 'restore' },
] as const;

interface SaveBackupViewProps {
  counts: RecordCounts;
}

/** Shows no success message, because the share sheet does not report whether the file was saved. */
export function SaveBackupView({ counts }: SaveBackupViewProps): ReactElement {
  const { t } = useTranslation();
  const { fileSharer } = useDependencies();
  const { progress, trackProgress } = useCancellableProgress();
  // Queued like a write, so that no record changes while its photos are read.
  const createTask = useServiceMutation((context) =>
    trackProgress((onProgress) => createBackup(context, onProgress)),
  );
  const shareTask = useTask((uri: string) => fileSharer.shareFile(uri, BACKUP_MIME_TYPE));

  function saveBackup(): void {
    shareTask.resetTask();
    createTask.runTask(undefined, ({ uri }) => shareTask.runTask(uri));
  }

  function getErrorMessage(): string | undefined {
    if (createTask.error instanceof BackupError) {
      return t('backup.save.oversized', BACKUP_SIZE_LIMITS);
    }
    if (createTask.error || shareTask.error) {
      return t('backup.save.failed');
    }
    const count = createTask.result?.missingPhotoCount ?? 0;
    return count > 0 ? t('backup.save.missingPhotos', { count }) : undefined;
  }

  const actions = (
    <>
      <FieldError message={getErrorMessage()} />
      <Button icon="share" label={t('backup.save.action')} onPress={saveBackup} />
    </>
  );
  return (
    <Screen
      title={t('backup.save.title')}
      footer={
        progress === null ? (
          actions
        ) : (
          <TaskProgress label={t('backup.progress.saving')} progress={progress} />
        )
      }
    >
      <ScreenIntroduction
        illustration={<BackupScene />}
        title={t('backup.save.heading')}
        message={t('backup.save.message')}
      />
      <CountTiles counts={counts} />
      <Notice
        tone="yellow"
        icon="warningFilled"
        title={t('backup.save.unencryptedTitle')}
        message={t('backup.save.unencryptedMessage')}
      />
      <Section title={t('backup.transfer.title')}>
        <InfoCard
          rows={TRANSFER_STEPS.map(({ icon, name }) => ({
            icon,
            title: t(`backup.transfer.${name}.title`),
            text: t(`backup.transfer.${name}.text`),
          }))}
        />
      </Section>
    </Screen>
  );
}
