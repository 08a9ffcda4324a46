import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmergencyCard } from '@/components/firstAid/EmergencyCard';
import { Notice } from '@/components/ui/Notice';
import { useFormatters } from '@/lib/hooks/useFormatters';
import type { BiteFollowUp } from '@/lib/services/followUp';

import { DoctorPanel } from './DoctorPanel';
import { EmergencySignsLink } from './EmergencySignsLink';

interface EmergencyAdviceProps {
  bite: BiteFollowUp;
}

interface CareAdviceProps extends EmergencyAdviceProps {
  /** True when the screen's footer holds the 112 button of a possible emergency. */
  hasEmergencyFooter?: boolean;
}

/** The open advice, or else that of the latest check-in. Show `EmergencyAdvice` on the same screen. */
export function CareAdvice({
  bite,
  hasEmergencyFooter = false,
}: CareAdviceProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate, formatSymptom } = useFormatters();
  const {
    latestCheckIn,
    closingVisit,
    openAdvice: [mainAdvice],
  } = bite;
  if (mainAdvice) {
    return (
      <DoctorPanel bite={bite} mainAdvice={mainAdvice} hasEmergencyButton={!hasEmergencyFooter} />
    );
  }
  if (!latestCheckIn || latestCheckIn.level === 'green') {
    return null;
  }

  const reason = t(closingVisit ? 'advice.doctorSeen.reason' : 'advice.reason', {
    date: formatDate(latestCheckIn),
    symptoms: latestCheckIn.symptoms.map(formatSymptom).join(', '),
  });
  return (
    <Notice
      tone={latestCheckIn.level}
      icon={closingVisit ? 'doctor' : 'eyeFilled'}
      title={
        closingVisit
          ? t('advice.doctorSeen.title', { date: formatDate(closingVisit) })
          : t('advice.monitor.title')
      }
      subtitle={reason}
      message={t(closingVisit ? 'advice.doctorSeen.message' : 'advice.monitor.message')}
    >
      {latestCheckIn.level === 'yellow' && <EmergencySignsLink />}
    </Notice>
  );
}

/** The emergency signs for a red bite or red advice, unless the doctor panel already starts with them. */
export function EmergencyAdvice({ bite }: EmergencyAdviceProps): ReactElement | null {
  const [mainAdvice] = bite.openAdvice;
  const isRed = bite.currentLevel === 'red' || mainAdvice?.checkIn.level === 'red';
  return isRed && !bite.isPossibleEmergency ? <EmergencyCard /> : null;
}
