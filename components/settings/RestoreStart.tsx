import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BackupScene } from '@/components/illustrations/states/BackupScene';
import { ErrorScene } from '@/components/illustrations/states/ErrorScene';
import { ReadErrorState } from '@/components/states/ReadErrorState';
import { TaskProgress } from '@/components/states/TaskProgress';
import { BenefitList } from '@/components/ui/BenefitList';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { BACKUP_SIZE_LIMITS } from '@/lib/backup/archiveLimits';
import { BackupError } from '@/lib/backup/backupError';
import { NewerDatabaseError } from '@/lib/db/migrateDatabase';
import { useAnnouncement } from '@/lib/hooks/useAnnouncement';
import type { BackupRestore } from '@/lib/hooks/useBackupRestore';

function RestoreIntroduction(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration={<BackupScene />}
      title={t('backup.restore.heading')}
      message={t('backup.restore.message')}
    >
      <BenefitList
        benefits={[
          { icon: 'eye', text: t('backup.restore.previewFirst') },
          { icon: 'add', text: t('backup.restore.addsMissing') },
          { icon: 'clock', text: t('backup.restore.keepsLatest') },
        ]}
      />
    </EmptyState>
  );
}

interface FileErrorProps {
  error: Error;
}

function FileError({ error }: FileErrorProps): ReactElement {
  const { t } = useTranslation();
  const code = error instanceof BackupError ? error.code : 'unreadable';
  const title = t(`backup.fileErrors.${code}.title`);
  useAnnouncement(title);
  return (
    <EmptyState
      illustration={<ErrorScene />}
      title={title}
      message={`${t(`backup.fileErrors.${code}.message`, BACKUP_SIZE_LIMITS)} ${t('backup.unchanged')}`}
    />
  );
}

interface RestoreStartProps {
  restore: BackupRestore;
}

/** The Restore screen until a valid file has been picked. */
export function RestoreStart({ restore }: RestoreStartProps): ReactElement {
  const { t } = useTranslation();
  const { pickFile, progress, error } = restore;
  if (error instanceof NewerDatabaseError) {
    return (
      <Screen title={t('backup.restore.title')}>
        <ReadErrorState error={error} />
      </Screen>
    );
  }
  const footer =
    progress === null ? (
      <Button
        label={error ? t('backup.restore.pickAnother') : t('backup.restore.pick')}
        onPress={pickFile}
      />
    ) : (
      <TaskProgress label={t('backup.progress.checking')} progress={progress} />
    );
  return (
    <Screen title={t('backup.restore.title')} footer={footer}>
      {error ? <FileError error={error} /> : <RestoreIntroduction />}
    </Screen>
  );
}
