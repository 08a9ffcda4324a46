import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmptyJournalScene } from '@/components/illustrations/states/EmptyJournalScene';
import { BitePickerSheet } from '@/components/journal/BitePickerSheet';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { SPACING } from '@/constants/layout';
import { useBiteSummaries } from '@/lib/hooks/useJournalQueries';

interface BiteTargetSheetProps {
  isVisible: boolean;
  messageGroup: 'camera.save' | 'analysis.attach';
  onSelectBite: (biteId: string) => void;
  onSelectNewBite: () => void;
  /** Also called before either selection callback. */
  onClose: () => void;
}

/** Asks which bite receives a photo or an analysis: a stored one or a new one. */
export function BiteTargetSheet({
  isVisible,
  messageGroup,
  onSelectBite,
  onSelectNewBite,
  onClose,
}: BiteTargetSheetProps): ReactElement {
  const { t } = useTranslation();
  const bitesQuery = useBiteSummaries();

  function selectBite(biteId: string): void {
    onClose();
    onSelectBite(biteId);
  }

  function selectNewBite(): void {
    onClose();
    onSelectNewBite();
  }

  if (bitesQuery.data?.length === 0) {
    return (
      <Sheet isVisible={isVisible} onClose={onClose}>
        <EmptyState
          illustration={<EmptyJournalScene />}
          title={t('journal.empty.title')}
          message={t(`${messageGroup}.newBiteHint`)}
        />
        <Button icon="add" label={t('biteForm.newTitle')} onPress={selectNewBite} />
        <Button isCompact variant="plain" label={t('common.cancel')} onPress={onClose} />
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
      isVisible={isVisible && bitesQuery.isFetched}
      title={t(`${messageGroup}.title`)}
      bites={bitesQuery.data ?? []}
      header={header}
      onSelect={(bite) => selectBite(bite.id)}
      onClose={onClose}
    />
  );
}

const styles = StyleSheet.create({
  newBiteButton: { marginHorizontal: SPACING.lg, marginBottom: SPACING.xs },
});
