import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BitePickerSheet } from '@/components/journal/BitePickerSheet';
import { Button } from '@/components/ui/Button';
import { useSheet } from '@/components/ui/useSheet';
import type { BiteSummary } from '@/lib/domain/entities';
import { useBiteSummaries } from '@/lib/hooks/useJournalQueries';

function openCheckIn({ id }: BiteSummary): void {
  router.navigate({ pathname: '/bite/[biteId]/check-in', params: { biteId: id } });
}

function openRecordWithoutTick(): void {
  router.navigate({ pathname: '/bite/new', params: { timeBasis: 'noticed' } });
}

/** Records a rash without a known bite, or in a check-in when the journal has a bite. */
export function RashActions(): ReactElement {
  const { t } = useTranslation();
  const bites = useBiteSummaries().data ?? [];
  const { sheetState, openSheet, closeSheet } = useSheet();
  const recordProps = {
    label: t('firstAid.rash.recordWithoutTick'),
    onPress: openRecordWithoutTick,
  };
  const [firstBite] = bites;

  if (!firstBite) {
    return <Button {...recordProps} />;
  }
  return (
    <>
      <Button
        label={t('firstAid.rash.checkIn')}
        onPress={bites.length === 1 ? () => openCheckIn(firstBite) : openSheet}
      />
      <Button {...recordProps} isCompact variant="secondary" />
      <BitePickerSheet
        {...sheetState}
        bites={bites}
        onSelect={(bite) => closeSheet(() => openCheckIn(bite))}
      />
    </>
  );
}
