import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { TextButton } from '@/components/ui/TextButton';
import { selectBiteDetails } from '@/lib/db/biteDetailQueries';
import { isSkinSymptom } from '@/lib/domain/checkInGroups';
import type { Bite } from '@/lib/domain/entities';
import { findLatestCheckIn } from '@/lib/domain/level';
import { useFormatters } from '@/lib/hooks/useFormatters';
import { useServiceSnapshot } from '@/lib/hooks/useServiceQuery';

import { BiteAnswerRow } from './BiteAnswerRow';
import { useCheckInTime, useIncludedBiteCount } from './useCheckInState';

interface BiteAnswerListProps {
  bites: Bite[];
  /** Of the check-in that is edited. */
  groupId: string | undefined;
}

export function BiteAnswerList({ bites, groupId }: BiteAnswerListProps): ReactElement {
  const { t } = useTranslation();
  const { formatDay, formatSymptom } = useFormatters();
  const { time } = useCheckInTime();
  const includedCount = useIncludedBiteCount();
  const biteIds = bites.map(({ id }) => id);
  const { data: details } = useServiceSnapshot(['listedBites', biteIds], ({ database }) =>
    selectBiteDetails(database, biteIds),
  );

  function describePreviousCheckIn(biteId: string): string | undefined {
    const checkIns = details?.find(({ id }) => id === biteId)?.checkIns ?? [];
    const previousCheckIn = findLatestCheckIn(
      checkIns.filter((checkIn) => checkIn.groupId !== groupId),
      time,
    );
    if (!previousCheckIn) {
      return undefined;
    }
    const symptoms = previousCheckIn.symptoms.filter(isSkinSymptom).map(formatSymptom).join(', ');
    return t('checkIn.lastTime', { symptoms: symptoms || t('checkIn.noSkinSymptoms') });
  }

  return (
    <Section
      title={
        bites.some(({ timeBasis }) => timeBasis === 'noticed')
          ? t('checkIn.onTheSkin')
          : t('checkIn.atTheBite', { count: bites.length })
      }
      accessory={
        <TextButton
          label={t('checkIn.compareRashes')}
          onPress={() => router.navigate({ pathname: '/help/rash', params: { source: 'checkIn' } })}
        />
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
            isOnlyBite={bites.length === 1}
            canLeaveOut={includedCount > 1}
          />
        ))}
      </Card>
    </Section>
  );
}
