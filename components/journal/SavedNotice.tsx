import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import type { OpenReminder } from '@/lib/domain/duePersons';
import { useAnnouncement } from '@/lib/hooks/useAnnouncement';
import { useFormatters } from '@/lib/hooks/useFormatters';

interface SavedNoticeProps {
  checkInCount: number;
  subtitle?: string;
  nextReminder: OpenReminder | undefined;
}

/** Confirms the check-ins that were just saved, and names the date of the next one. */
export function SavedNotice({
  checkInCount,
  subtitle,
  nextReminder,
}: SavedNoticeProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const title = t('journal.saved.title', { count: checkInCount });
  useAnnouncement(title);
  return (
    <Notice
      icon="checkCircle"
      title={title}
      subtitle={subtitle}
      message={
        nextReminder
          ? t('journal.saved.next', { date: formatDate(new Date(nextReminder.dueAt)) })
          : t('journal.saved.last')
      }
    />
  );
}
