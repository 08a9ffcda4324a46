import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isWatched } from '@/lib/domain/biteTimes';
import type { CheckInDetail } from '@/lib/domain/entities';
import { computeLevel } from '@/lib/domain/level';
import { getAdviceBiteId } from '@/lib/domain/openAdvice';
import { needsRashDescription } from '@/lib/domain/rashRecords';
import { isDue } from '@/lib/domain/reminders';
import { useFormatters } from '@/lib/hooks/useFormatters';
import { useSavedCheckIns } from '@/lib/hooks/useSavedCheckIns';
import { formatPersonRecords } from '@/lib/i18n/formatRecordCount';
import type { JournalOverview } from '@/lib/services/followUp';

import { AdviceCard } from './AdviceCard';
import { RashPrompt } from './RashPrompt';
import { ReminderBanner } from './ReminderBanner';
import { SavedNotice } from './SavedNotice';

interface JournalStatusProps {
  overview: JournalOverview;
  now: Date;
}

/** Open advice, undescribed rashes, the check-ins that were just saved, and the next reminder. */
export function JournalStatus({
  overview: { bites, openReminders, personAdvice },
  now,
}: JournalStatusProps): ReactElement {
  const { t } = useTranslation();
  const { formatBiteTitle } = useFormatters();
  const savedCheckIns = useSavedCheckIns();
  const nextReminder = openReminders.find((reminder) => !isDue(reminder, now));
  const isAnyoneDue = nextReminder !== openReminders[0];
  const hasSavedCheckIn = savedCheckIns.length > 0;
  const undescribedRashes = bites.filter(
    (bite) => needsRashDescription(bite) && isWatched(bite, now),
  );

  function describeCheckIn(rows: CheckInDetail[]): string {
    const level = computeLevel(rows.flatMap(({ symptoms }) => symptoms));
    const coveredBites = bites.filter(({ id }) => rows.some(({ biteId }) => biteId === id));
    const personName = coveredBites[0]?.personName ?? null;
    return `${formatPersonRecords(t, personName, coveredBites)}: ${t(`terms.levels.${level}`)}`;
  }

  return (
    <>
      {personAdvice.map((advice) => {
        const biteId = getAdviceBiteId(advice);
        const bite = bites.find(({ id }) => id === biteId);
        return bite && <AdviceCard key={biteId} advice={advice} bite={bite} />;
      })}
      {undescribedRashes.map((bite) => (
        <RashPrompt key={bite.id} biteId={bite.id} subtitle={formatBiteTitle(bite)} />
      ))}
      {hasSavedCheckIn && (
        <SavedNotice
          checkInCount={savedCheckIns.length}
          subtitle={savedCheckIns.map(describeCheckIn).join('\n')}
          nextReminder={nextReminder}
        />
      )}
      {(!hasSavedCheckIn || isAnyoneDue) && (
        <ReminderBanner bites={bites} openReminders={openReminders} now={now} />
      )}
    </>
  );
}
