import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BackupScene } from '@/components/illustrations/states/BackupScene';
import { CountTiles } from '@/components/journal/CountTiles';
import { TaskProgress } from '@/components/states/TaskProgress';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { FieldError } from '@/components/ui/FieldError';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import type { BackupRestore } from '@/lib/hooks/useBackupRestore';
import { useFormatters } from '@/lib/hooks/useFormatters';
import type { BackupSummary } from '@/lib/services/restoreBackup';

import { MissingBiteList } from './MissingBiteList';

interface RestorePreviewProps {
  restore: BackupRestore;
  summary: BackupSummary;
}

/** Shows what a valid backup holds and what restoring it would add. */
export function RestorePreview({ restore, summary }: RestorePreviewProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { pickFile, restoreFile, progress, error } = restore;
  const count = summary.missingBites.length;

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
      footer={
        progress === null ? (
          actions
        ) : (
          <TaskProgress label={t('backup.progress.restoring')} progress={progress} />
        )
      }
    >
      <View>
        <Text role="heading" variant="title">
          {t('backup.preview.heading')}
        </Text>
        <Text color="textSecondary">{formatDateTime(new Date(summary.createdAt))}</Text>
      </View>
      <CountTiles counts={summary} />
      {count > 0 ? (
        <>
          <Notice
            message={t(
              `backup.preview.${summary.willRestoreSettings ? 'withSettings' : 'bitesOnly'}`,
            )}
          />
          <MissingBiteList bites={summary.missingBites} />
        </>
      ) : (
        <EmptyState
          illustration={<BackupScene />}
          title={t('backup.preview.nothingMissingTitle')}
          message={t('backup.preview.nothingMissing')}
        />
      )}
    </Screen>
  );
}
