import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BackupScene } from '@/components/illustrations/states/BackupScene';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { FieldError } from '@/components/ui/FieldError';
import { Screen } from '@/components/ui/Screen';
import type { BackupRestore } from '@/lib/hooks/useBackupRestore';
import { useFormatters } from '@/lib/hooks/useFormatters';
import type { BackupSummary } from '@/lib/services/restoreBackup';

import { BackupProgress } from './BackupProgress';
import { RecordCountTiles } from './RecordCountTiles';

interface RestorePreviewProps {
  restore: BackupRestore;
  summary: BackupSummary;
}

function getOutcome(summary: BackupSummary): 'nothingMissing' | 'withSettings' | 'bitesOnly' {
  if (summary.missingBiteCount === 0) {
    return 'nothingMissing';
  }
  return summary.willRestoreSettings ? 'withSettings' : 'bitesOnly';
}

/** Shows what a valid backup holds and what restoring it would add. */
export function RestorePreview({ restore, summary }: RestorePreviewProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { pickFile, restoreFile, progress, error } = restore;
  const count = summary.missingBiteCount;

  const actions = (
    <>
      <FieldError message={error ? t('backup.preview.failed') : undefined} />
      {count > 0 ? (
        <Button label={t('backup.preview.action', { count })} onPress={restoreFile} />
      ) : (
        <Button variant="secondary" label={t('backup.restore.pickAnother')} onPress={pickFile} />
      )}
    </>
  );
  return (
    <Screen
      title={t('backup.restore.title')}
      footer={progress === null ? actions : <BackupProgress step="restoring" progress={progress} />}
    >
      <EmptyState
        illustration={<BackupScene />}
        title={t('backup.preview.heading', { time: formatDateTime(summary.createdAt) })}
        message={t(`backup.preview.${getOutcome(summary)}`, { count })}
      >
        <RecordCountTiles counts={summary} />
      </EmptyState>
    </Screen>
  );
}
