import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useAnnouncement } from '@/lib/hooks/useAnnouncement';
import type { RestoreSummary } from '@/lib/services/restoreBackup';

import { CompletionScreen } from './CompletionScreen';
import { NotificationNotice } from './NotificationNotice';
import { RestoreChanges } from './RestoreChanges';

interface RestoreResultProps {
  summary: RestoreSummary;
}

export function RestoreResult({ summary }: RestoreResultProps): ReactElement {
  const { t } = useTranslation();
  const heading = t('backup.restored.heading');
  useAnnouncement(heading);
  return (
    <CompletionScreen title={t('backup.restore.title')}>
      <Notice
        tone="green"
        icon="checkCircleFilled"
        title={heading}
        message={t('backup.restored.message')}
      />
      <RestoreChanges summary={summary}>
        <NotificationNotice />
      </RestoreChanges>
    </CompletionScreen>
  );
}
