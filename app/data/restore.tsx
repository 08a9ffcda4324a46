import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BackupScene } from '@/components/illustrations/states/BackupScene';
import { CompletionScreen } from '@/components/settings/CompletionScreen';
import { NotificationNotice } from '@/components/settings/NotificationNotice';
import { RestorePreview } from '@/components/settings/RestorePreview';
import { RestoreStart } from '@/components/settings/RestoreStart';
import { EmptyState } from '@/components/ui/EmptyState';
import { useBackupRestore } from '@/lib/hooks/useBackupRestore';

export default function RestoreScreen(): ReactElement {
  const { t } = useTranslation();
  const restore = useBackupRestore();

  if (restore.addedBiteCount !== undefined) {
    return (
      <CompletionScreen title={t('backup.restore.title')}>
        <EmptyState
          illustration={<BackupScene />}
          title={t('backup.restored.heading', { count: restore.addedBiteCount })}
          message={t('backup.restored.message')}
        />
        <NotificationNotice />
      </CompletionScreen>
    );
  }
  if (restore.summary) {
    return <RestorePreview restore={restore} summary={restore.summary} />;
  }
  return <RestoreStart restore={restore} />;
}
