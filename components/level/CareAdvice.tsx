import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmergencyCard } from '@/components/firstAid/EmergencyCard';
import { Notice } from '@/components/ui/Notice';
import { findEarlierRedCheckIn, getCareAdvice } from '@/lib/domain/careAdvice';
import type { CheckInDetail } from '@/lib/domain/entities';
import { useFormatters } from '@/lib/hooks/useFormatters';

import { DoctorPanel } from './DoctorPanel';

interface CheckInAdviceProps {
  checkIn: CheckInDetail;
}

function LatestAdvice({ checkIn }: CheckInAdviceProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate, formatSymptom } = useFormatters();
  const { urgency, reasons } = getCareAdvice(checkIn.symptoms);
  const reason = t('advice.reason', {
    date: formatDate(checkIn.at),
    symptoms: reasons.map(formatSymptom).join(', '),
  });

  switch (urgency) {
    case 'none':
      return null;
    case 'monitor':
    case 'doctorVisit':
      return (
        <Notice
          tone="yellow"
          icon={urgency === 'monitor' ? 'eyeFilled' : 'firstAidFilled'}
          title={t(`advice.${urgency}.title`)}
          subtitle={reason}
          message={t(`advice.${urgency}.message`)}
        />
      );
    case 'doctorPromptly':
    case 'possibleEmergency':
      return (
        <DoctorPanel
          biteId={checkIn.biteId}
          reason={reason}
          isPossibleEmergency={urgency === 'possibleEmergency'}
        />
      );
  }
}

function EarlierRedNotice({ checkIn }: CheckInAdviceProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatSymptom } = useFormatters();
  const symptoms = getCareAdvice(checkIn.symptoms).reasons.map(formatSymptom).join(', ');
  return (
    <Notice
      tone="red"
      icon="warningFilled"
      title={t('advice.earlierRed.title', { date: formatDate(checkIn.at) })}
      subtitle={symptoms}
      message={t('advice.earlierRed.message')}
    />
  );
}

interface CareAdviceProps {
  checkIns: CheckInDetail[];
}

/** A screen that shows this also shows `EmergencyAdvice`. */
export function CareAdvice({ checkIns }: CareAdviceProps): ReactElement {
  const latestCheckIn = checkIns.at(-1);
  const earlierRedCheckIn = findEarlierRedCheckIn(checkIns);
  return (
    <>
      {latestCheckIn && <LatestAdvice checkIn={latestCheckIn} />}
      {earlierRedCheckIn && <EarlierRedNotice checkIn={earlierRedCheckIn} />}
    </>
  );
}

/** The emergency signs for a red bite, unless its doctor panel already starts with them. */
export function EmergencyAdvice({ checkIns }: CareAdviceProps): ReactElement | null {
  const { urgency } = getCareAdvice(checkIns.at(-1)?.symptoms ?? []);
  return urgency === 'doctorPromptly' ? <EmergencyCard /> : null;
}
