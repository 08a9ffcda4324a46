import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BackupScene } from '@/components/illustrations/states/BackupScene';
import { CountTiles } from '@/components/journal/CountTiles';
import { TaskProgress } from '@/components/states/TaskProgress';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { InfoCard } from '@/components/ui/InfoCard';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScreenIntroduction } from '@/components/ui/ScreenIntroduction';
import { Section } from '@/components/ui/Section';
import type { RecordCounts } from '@/lib/db/journalQueries';
import { useCancellableProgress } from '@/lib/hooks/useCancellableProgress';
import { useDependencies } from '@/lib/hooks/useDependencies';
import { useDirectoryBackup } from '@/lib/hooks/useDirectoryBackup';
import { useServiceMutation } from '@/lib/hooks/useServiceMutation';
import { useTask } from '@/lib/hooks/useTask';
import { BACKUP_MIME_TYPE, createBackup } from '@/lib/services/createBackup';

import { SaveBackupError } from './SaveBackupError';
import { SavedBackupNotice } from './SavedBackupNotice';

const TRANSFER_STEPS = [
  { icon: 'share', name: 'send' },
  { icon: 'restore', name: 'restore' },
] as const;

interface SaveBackupViewProps {
  counts: RecordCounts;
}

/** Sharing shows no success message, because the share sheet does not report whether the file arrived. */
export function SaveBackupView({ counts }: SaveBackupViewProps): ReactElement {
  const { t } = useTranslation();
  const { fileSharer } = useDependencies();
  const directoryBackup = useDirectoryBackup();
  const { progress: shareProgress, trackProgress } = useCancellableProgress();
  const createTask = useServiceMutation((context) =>
    trackProgress((options) => createBackup(context, options)),
  );
  const shareTask = useTask((uri: string) => fileSharer.shareFile(uri, BACKUP_MIME_TYPE));
  const progress = directoryBackup.progress ?? shareProgress;

  function saveBackup(): void {
    createTask.resetTask();
    shareTask.resetTask();
    directoryBackup.saveBackup();
  }

  function shareBackup(): void {
    directoryBackup.resetBackup();
    shareTask.resetTask();
    createTask.runTask(undefined, ({ uri }) => shareTask.runTask(uri));
  }

  const footer =
    progress === null ? (
      <>
        <SaveBackupError
          error={directoryBackup.error ?? createTask.error ?? shareTask.error}
          result={createTask.result}
        />
        <ButtonRow>
          <Button variant="secondary" label={t('backup.save.share')} onPress={shareBackup} />
          <Button label={t('backup.save.toDirectory')} onPress={saveBackup} />
        </ButtonRow>
      </>
    ) : (
      <TaskProgress label={t('backup.progress.saving')} progress={progress} />
    );
  return (
    // The key resets the scroll position, so that the notice is visible.
    <Screen key={directoryBackup.result?.fileName} title={t('backup.save.title')} footer={footer}>
      {directoryBackup.result && <SavedBackupNotice backup={directoryBackup.result} />}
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
