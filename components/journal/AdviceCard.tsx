import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BiteSummary } from '@/lib/domain/entities';
import { startsWithEmergency, type OpenAdvice } from '@/lib/domain/openAdvice';
import { useFormatters } from '@/lib/hooks/useFormatters';

import { PromptCard } from './PromptCard';

interface AdviceCardProps {
  advice: OpenAdvice;
  /** The bite whose detail shows the whole advice. */
  bite: BiteSummary;
}

export function AdviceCard({
  advice,
  bite: { id: biteId, personName, latestCheckInAt },
}: AdviceCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatShortDate, formatSymptom } = useFormatters();
  const { level } = advice.checkIn;
  const messageGroup = level === 'red' ? 'advice.doctorPromptly' : 'advice.doctorVisit';
  const title =
    personName === null
      ? t(`${messageGroup}.title`)
      : t(`${messageGroup}.titleForPerson`, { name: personName });
  const isPossibleEmergency = startsWithEmergency(advice, latestCheckInAt);
  return (
    <PromptCard
      level={level}
      icon={level === 'red' ? 'warningFilled' : 'phoneFilled'}
      title={title}
      warning={isPossibleEmergency ? t('advice.possibleEmergency.warning') : undefined}
      subtitle={`${formatShortDate(advice.checkIn)} · ${advice.reasons.map(formatSymptom).join(', ')}`}
      onPress={() => router.navigate({ pathname: '/bite/[biteId]', params: { biteId } })}
    />
  );
}
