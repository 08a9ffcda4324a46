import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import type { BackupRestore } from '@/lib/hooks/useBackupRestore';
import { useFormatters } from '@/lib/hooks/useFormatters';
import type { BackupSummary } from '@/lib/services/restoreBackup';

import { BackupProgress } from './BackupProgress';
import { MissingBiteList } from './MissingBiteList';
import { RecordCountTiles } from './RecordCountTiles';

interface RestorePreviewProps {
  restore: BackupRestore;
  summary: BackupSummary;
}

function getOutcome(summary: BackupSummary): 'nothingMissing' | 'withSettings' | 'bitesOnly' {
  if (summary.missingBites.length === 0) {
    return 'nothingMissing';
  }
  return summary.willRestoreSettings ? 'withSettings' : 'bitesOnly';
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
      footer={progress === null ? actions : <BackupProgress step="restoring" progress={progress} />}
    >
      <View>
        <Text role="heading" variant="title">
          {t('backup.preview.heading')}
        </Text>
        <Text color="textSecondary">{formatDateTime(summary.createdAt)}</Text>
      </View>
      <RecordCountTiles counts={summary} />
      <Notice message={t(`backup.preview.${getOutcome(summary)}`)} />
      {count > 0 && <MissingBiteList bites={summary.missingBites} />}
    </Screen>
  );
}
