import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RashPrompt } from '@/components/journal/RashPrompt';
import { SavedNotice } from '@/components/journal/SavedNotice';
import { CareAdvice, EmergencyAdvice } from '@/components/level/CareAdvice';
import { Notice } from '@/components/ui/Notice';
import { hasWatchEnded } from '@/lib/domain/biteTimes';
import { needsRashDescription } from '@/lib/domain/rashRecords';
import { useCurrentTime } from '@/lib/hooks/useCurrentTime';
import { useSavedCheckIns } from '@/lib/hooks/useSavedCheckIns';
import type { BiteFollowUp } from '@/lib/services/followUp';

interface BiteStatusProps {
  bite: BiteFollowUp;
}

/** The advice, the check-in that was just saved, an undescribed rash and the end of the watch. */
export function BiteStatus({ bite }: BiteStatusProps): ReactElement {
  const { t } = useTranslation();
  const now = useCurrentTime();
  const savedRow = useSavedCheckIns().at(-1)?.[0];
  const savedNotice = savedRow && <SavedNotice checkInCount={1} nextReminder={bite.nextReminder} />;
  // Advice that the saved check-in caused precedes its confirmation.
  const isAdviceNew = bite.openAdvice.some(({ checkIn }) => checkIn.groupId === savedRow?.groupId);
  const hasOpenReminder = bite.reminders.some(({ status }) => status === 'scheduled');
  return (
    <>
      {!isAdviceNew && savedNotice}
      <CareAdvice bite={bite} hasEmergencyFooter />
      <EmergencyAdvice bite={bite} />
      {isAdviceNew && savedNotice}
      {needsRashDescription(bite) && (
        <RashPrompt biteId={bite.id} subtitle={t('checkIn.describeRash.message')} />
      )}
      {hasWatchEnded(bite, now) && !hasOpenReminder && !savedRow && (
        <Notice
          icon="clock"
          title={t('biteDetail.watchEnded.title')}
          message={t('biteDetail.watchEnded.message')}
        />
      )}
    </>
  );
}
