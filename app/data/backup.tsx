import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyJournalScene } from '@/components/illustrations/states/EmptyJournalScene';
import { SaveBackupView } from '@/components/settings/SaveBackupView';
import { QueryScreen } from '@/components/states/QueryScreen';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useRecordCounts } from '@/lib/hooks/useSettingsQueries';

export default function SaveBackupScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useRecordCounts();
  const title = t('backup.save.title');

  if (query.data?.biteCount === 0 && query.data.rashCount === 0) {
    return (
      <Screen title={title}>
        <EmptyState
          illustration={<EmptyJournalScene />}
          title={t('backup.save.emptyTitle')}
          message={t('backup.save.emptyMessage')}
        >
          <Button
            variant="secondary"
            label={t('backup.restore.title')}
            onPress={() => router.replace('/data/restore')}
          />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <QueryScreen title={title} query={query}>
      {(counts) => <SaveBackupView counts={counts} />}
    </QueryScreen>
  );
}
