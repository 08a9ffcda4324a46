import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BackupScene } from '@/components/illustrations/states/BackupScene';
import { ErrorScene } from '@/components/illustrations/states/ErrorScene';
import { TaskProgress } from '@/components/states/TaskProgress';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScreenIntroduction } from '@/components/ui/ScreenIntroduction';
import { Section } from '@/components/ui/Section';
import { sumChanges } from '@/lib/backup/countChanges';
import type { BackupRestore } from '@/lib/hooks/useBackupRestore';
import { useFormatters } from '@/lib/hooks/useFormatters';
import type { RestoreSummary } from '@/lib/services/restoreBackup';

import { RecordLabelList } from './RecordLabelList';
import { ReplaceJournalButton } from './ReplaceJournalButton';
import { RestoreChanges } from './RestoreChanges';

interface RestorePreviewProps {
  restore: BackupRestore;
  summary: RestoreSummary;
}

function hasChanges({ counts, isReplacement }: RestoreSummary): boolean {
  return isReplacement || sumChanges(counts, 'added') + sumChanges(counts, 'updated') > 0;
}

function PreviewAction({ restore, summary }: RestorePreviewProps): ReactElement {
  const { t } = useTranslation();
  if (summary.isReplacement) {
    return <ReplaceJournalButton onConfirm={restore.restoreFile} />;
  }
  return hasChanges(summary) ? (
    <Button label={t('backup.preview.action')} onPress={restore.restoreFile} />
  ) : (
    <Button
      variant="secondary"
      label={t('backup.restore.pickAnother')}
      onPress={restore.pickFile}
    />
  );
}

/** Shows what restoring a valid backup would change. */
export function RestorePreview({ restore, summary }: RestorePreviewProps): ReactElement {
  const { t } = useTranslation();
  const { formatMediumDateTime } = useFormatters();
  const footer =
    restore.progress === null ? (
      <>
        <FieldError message={restore.error ? t('backup.preview.failed') : undefined} />
        <PreviewAction restore={restore} summary={summary} />
      </>
    ) : (
      <TaskProgress label={t('backup.progress.restoring')} progress={restore.progress} />
    );
  return (
    <Screen title={t('backup.restore.title')} footer={footer}>
      <ScreenIntroduction
        illustration={summary.isReplacement ? <ErrorScene /> : <BackupScene />}
        title={t(`backup.preview.${hasChanges(summary) ? 'heading' : 'nothingNew'}`)}
        message={t('backup.preview.savedAt', {
          time: formatMediumDateTime(new Date(summary.createdAt)),
        })}
      />
      {summary.isReplacement && (
        <Notice
          tone="red"
          icon="warningFilled"
          title={t('backup.replace.title')}
          message={t('backup.replace.message')}
        />
      )}
      <RestoreChanges summary={summary} />
      {summary.addedBites.length > 0 && (
        <Section title={t('backup.preview.addedBites')}>
          <RecordLabelList icon="bandage" labels={summary.addedBites} />
        </Section>
      )}
      {hasChanges(summary) && (
        <Notice
          message={t(
            `backup.preview.${summary.includesSettings ? 'withSettings' : 'withoutSettings'}`,
          )}
        />
      )}
    </Screen>
  );
}
