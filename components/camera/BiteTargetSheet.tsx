import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmptyJournalScene } from '@/components/illustrations/states/EmptyJournalScene';
import { BitePickerSheet } from '@/components/journal/BitePickerSheet';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import type { SheetControls } from '@/components/ui/useSheet';
import { SPACING } from '@/constants/layout';
import { useBiteSummaries } from '@/lib/hooks/useJournalQueries';

interface BiteTargetSheetProps {
  sheet: SheetControls;
  messageGroup: 'camera.save' | 'analysis.attach';
  onSelectBite: (biteId: string) => void;
  onSelectNewBite: () => void;
}

/** Asks which bite receives a photo or an analysis: a stored one or a new one. */
export function BiteTargetSheet({
  sheet: { sheetState, closeSheet },
  messageGroup,
  onSelectBite,
  onSelectNewBite,
}: BiteTargetSheetProps): ReactElement {
  const { t } = useTranslation();
  const bitesQuery = useBiteSummaries();

  function selectNewBite(): void {
    closeSheet(onSelectNewBite);
  }

  if (bitesQuery.data?.length === 0) {
    const footer = (
      <>
        <Button icon="add" label={t('biteForm.newTitle')} onPress={selectNewBite} />
        <Button isCompact variant="plain" label={t('common.cancel')} onPress={sheetState.onClose} />
      </>
    );
    return (
      <Sheet {...sheetState} footer={footer}>
        <EmptyState
          illustration={<EmptyJournalScene />}
          title={t('journal.empty.title')}
          message={t(`${messageGroup}.newBiteHint`)}
        />
      </Sheet>
    );
  }

  const header = bitesQuery.isError ? (
    <Notice
      tone="red"
      icon="alertFilled"
      title={t('states.readError.title')}
      message={t('states.readError.message')}
    >
      <Button
        isCompact
        variant="surface"
        label={t('common.retry')}
        onPress={() => void bitesQuery.refetch()}
      />
    </Notice>
  ) : (
    <Button
      variant="secondary"
      icon="add"
      label={t('biteForm.newTitle')}
      onPress={selectNewBite}
      style={styles.newBiteButton}
    />
  );
  return (
    <BitePickerSheet
      {...sheetState}
      isVisible={sheetState.isVisible && bitesQuery.isFetched}
      title={t(`${messageGroup}.title`)}
      bites={bitesQuery.data ?? []}
      header={header}
      onSelect={(bite) => closeSheet(() => onSelectBite(bite.id))}
    />
  );
}

const styles = StyleSheet.create({
  newBiteButton: { marginHorizontal: SPACING.lg, marginBottom: SPACING.xs },
});
