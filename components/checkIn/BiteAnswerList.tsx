import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { TextButton } from '@/components/ui/TextButton';
import type { CheckInScope } from '@/lib/domain/checkInFormValues';
import { isSkinSymptom } from '@/lib/domain/checkInGroups';
import type { Bite, Symptom } from '@/lib/domain/entities';
import { isRashRecord } from '@/lib/domain/rashRecords';
import { getLargestDiameter } from '@/lib/domain/largestDiameter';
import { useFormatters } from '@/lib/hooks/useFormatters';

import { BiteAnswerRow } from './BiteAnswerRow';
import { useCheckInTime, useIncludedBites } from './useCheckInState';
import { usePreviousCheckIns } from './usePreviousCheckIns';

interface BiteAnswerListProps {
  bites: Bite[];
  scope: CheckInScope;
}

export function BiteAnswerList({ bites, scope }: BiteAnswerListProps): ReactElement {
  const { t } = useTranslation();
  const { formatDay, formatSymptom } = useFormatters();
  const { sourceBiteIds, undescribedRashIds } = scope;
  const { time } = useCheckInTime();
  const includedCount = useIncludedBites(bites).length;
  const isOpenedForRash = bites.filter(({ id }) => sourceBiteIds.includes(id)).every(isRashRecord);
  const previousCheckIns = usePreviousCheckIns(bites, scope);

  /** Returns the skin symptoms of the previous check-in, or undefined when there is none. */
  function listPreviousSymptoms(biteId: string): Symptom[] | undefined {
    return previousCheckIns
      .find((checkIn) => checkIn.biteId === biteId)
      ?.symptoms.filter(isSkinSymptom);
  }

  function describePreviousCheckIn(biteId: string): string | undefined {
    if (undescribedRashIds.includes(biteId)) {
      return t('checkIn.undescribedRash');
    }
    const symptoms = listPreviousSymptoms(biteId)?.map(formatSymptom).join(', ');
    return symptoms === undefined
      ? undefined
      : t('checkIn.lastTime', { symptoms: symptoms || t('checkIn.noSkinSymptoms') });
  }

  return (
    <Section
      title={
        bites.some(isRashRecord)
          ? t('checkIn.onTheSkin')
          : t('checkIn.atTheBite', { count: bites.length })
      }
      accessory={
        !isOpenedForRash && (
          <TextButton
            label={t('checkIn.compareRashes')}
            onPress={() =>
              router.navigate({ pathname: '/help/rash', params: { source: 'checkIn' } })
            }
          />
        )
      }
    >
      <Card>
        {bites.map((bite, index) => (
          <BiteAnswerRow
            key={bite.id}
            bite={bite}
            number={index + 1}
            subtitle={[bite.bodySiteText, formatDay(bite, time), describePreviousCheckIn(bite.id)]
              .filter(Boolean)
              .join(' · ')}
            previousDiameterCm={getLargestDiameter(listPreviousSymptoms(bite.id) ?? [])}
            isInitiallyExpanded={bites.length === 1 || undescribedRashIds.includes(bite.id)}
            canLeaveOut={includedCount > 1}
          />
        ))}
      </Card>
    </Section>
  );
}
