import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import type { CheckInDetail } from '@/lib/domain/entities';
import { computeLevel } from '@/lib/domain/level';
import { getAdviceBiteId } from '@/lib/domain/openAdvice';
import { isDue } from '@/lib/domain/reminders';
import { useAnnouncement } from '@/lib/hooks/useAnnouncement';
import { useFormatters } from '@/lib/hooks/useFormatters';
import { useSavedCheckIns } from '@/lib/hooks/useSavedCheckIns';
import { formatPersonBites } from '@/lib/i18n/formatPersonBites';
import type { JournalOverview } from '@/lib/services/followUp';

import { AdviceCard } from './AdviceCard';
import { ReminderBanner } from './ReminderBanner';

interface JournalStatusProps {
  overview: JournalOverview;
  now: Date;
}

/** Open advice, the check-ins that were just saved, and the next reminder. */
export function JournalStatus({
  overview: { bites, openReminders, personAdvice },
  now,
}: JournalStatusProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const savedCheckIns = useSavedCheckIns();
  const nextReminder = openReminders.find((reminder) => !isDue(reminder, now));
  const isAnyoneDue = nextReminder !== openReminders[0];
  const savedTitle =
    savedCheckIns.length > 0
      ? t('journal.saved.title', { count: savedCheckIns.length })
      : undefined;
  useAnnouncement(savedTitle);

  function findPersonName(biteId: string | undefined): string | null {
    return bites.find(({ id }) => id === biteId)?.personName ?? null;
  }

  function describeCheckIn(rows: CheckInDetail[]): string {
    const level = computeLevel(rows.flatMap(({ symptoms }) => symptoms));
    return `${formatPersonBites(t, findPersonName(rows[0]?.biteId), rows.length)}: ${t(`terms.levels.${level}`)}`;
  }

  return (
    <>
      {personAdvice.map((advice) => {
        const biteId = getAdviceBiteId(advice);
        const bite = bites.find(({ id }) => id === biteId);
        return bite && <AdviceCard key={biteId} advice={advice} bite={bite} />;
      })}
      {savedTitle !== undefined && (
        <Notice
          icon="checkCircle"
          title={savedTitle}
          subtitle={savedCheckIns.map(describeCheckIn).join('\n')}
          message={
            nextReminder
              ? t('journal.saved.next', { date: formatDate(new Date(nextReminder.dueAt)) })
              : t('journal.saved.last')
          }
        />
      )}
      {(savedTitle === undefined || isAnyoneDue) && (
        <ReminderBanner bites={bites} openReminders={openReminders} now={now} />
      )}
    </>
  );
}
