import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useAnnouncement } from '@/lib/hooks/useAnnouncement';
import type { SavedBackup } from '@/lib/services/createBackup';

import { SaveBackupError } from './SaveBackupError';

interface SavedBackupNoticeProps {
  backup: SavedBackup;
}

export function SavedBackupNotice({ backup }: SavedBackupNoticeProps): ReactElement {
  const { t } = useTranslation();
  const title = t('backup.save.saved');
  useAnnouncement(title);
  return (
    <Notice tone="green" icon="checkCircleFilled" title={title} message={backup.fileName}>
      <SaveBackupError result={backup} />
    </Notice>
  );
}
