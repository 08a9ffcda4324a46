import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyJournalScene } from '@/components/illustrations/states/EmptyJournalScene';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useOpenTab } from '@/lib/hooks/useOpenTab';

interface NoBitesStateProps {
  hasFirstAidButton?: boolean;
}

export function NoBitesState({ hasFirstAidButton = true }: NoBitesStateProps): ReactElement {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  return (
    <EmptyState
      illustration={<EmptyJournalScene />}
      title={t('journal.empty.title')}
      message={t('journal.empty.message')}
    >
      {hasFirstAidButton && (
        <Button
          icon="firstAid"
          label={t('states.openFirstAid')}
          onPress={() => openTab('/first-aid')}
        />
      )}
      <Button
        variant="plain"
        isCompact
        label={t('journal.empty.restore')}
        onPress={() => router.navigate('/data/restore')}
      />
    </EmptyState>
  );
}
