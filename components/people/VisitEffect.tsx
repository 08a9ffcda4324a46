import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { recordTime, type Time } from '@/lib/domain/recordedTime';
import { useAnnouncement } from '@/lib/hooks/useAnnouncement';
import { useFormatters } from '@/lib/hooks/useFormatters';
import { useServiceSnapshot } from '@/lib/hooks/useServiceQuery';
import { loadLatestOpenCheckIn } from '@/lib/services/visitAdvice';

interface VisitEffectProps {
  personId: string | null;
  /** Undefined for a new visit. */
  visitId: string | undefined;
  visitTime: Time;
}

/** Says what a visit at `visitTime` closes, or which later check-in keeps its advice open. */
export function VisitEffect({ personId, visitId, visitTime }: VisitEffectProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { data: checkIn } = useServiceSnapshot(
    ['latestOpenCheckIn', personId, visitId],
    (context) => loadLatestOpenCheckIn(context, personId, visitId),
  );
  const warning =
    checkIn && checkIn.at > recordTime(visitTime).at
      ? t('doctorVisit.adviceStays.message', { time: formatDateTime(checkIn) })
      : undefined;
  useAnnouncement(warning);

  if (warning !== undefined) {
    return <Notice tone="yellow" title={t('doctorVisit.adviceStays.title')} message={warning} />;
  }
  return (
    <Text variant="secondary" color="textSecondary">
      {t('doctorVisit.effect')}
    </Text>
  );
}
