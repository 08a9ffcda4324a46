import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldError } from '@/components/ui/FieldError';
import { BACKUP_SIZE_LIMITS } from '@/lib/backup/archiveLimits';
import { BackupError } from '@/lib/backup/backupError';
import type { SavedBackup } from '@/lib/services/createBackup';

interface SaveBackupErrorProps {
  error?: Error | null;
  result?: SavedBackup;
}

/** Names a failed save, or the photos that a saved backup lacks. */
export function SaveBackupError({ error, result }: SaveBackupErrorProps): ReactElement {
  const { t } = useTranslation();

  function getMessage(): string | undefined {
    if (error instanceof BackupError && error.code === 'oversized') {
      return t('backup.save.oversized', BACKUP_SIZE_LIMITS);
    }
    if (error) {
      return t('backup.save.failed');
    }
    const count = result?.missingPhotoCount ?? 0;
    return count > 0 ? t('backup.save.missingPhotos', { count }) : undefined;
  }

  return <FieldError message={getMessage()} />;
}
