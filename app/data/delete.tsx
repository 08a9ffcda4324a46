import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyJournalScene } from '@/components/illustrations/states/EmptyJournalScene';
import { CompletionScreen } from '@/components/settings/CompletionScreen';
import { DeleteDataForm } from '@/components/settings/DeleteDataForm';
import { EmptyState } from '@/components/ui/EmptyState';
import { LoadingState } from '@/components/ui/LoadingState';
import { Screen } from '@/components/ui/Screen';
import { useRecoveryMutation } from '@/lib/hooks/useRecoveryMutation';
import { useRecordCounts } from '@/lib/hooks/useSettingsQueries';
import { deleteAllData } from '@/lib/services/deleteAllData';

export default function DeleteDataScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useRecordCounts();
  const deleteTask = useRecoveryMutation(deleteAllData);
  const title = t('settings.deleteAll.title');

  if (deleteTask.isSuccess) {
    return (
      <CompletionScreen title={title}>
        <EmptyState
          illustration={<EmptyJournalScene />}
          title={t('settings.deleteAll.doneTitle')}
          message={t('settings.deleteAll.doneMessage')}
        />
      </CompletionScreen>
    );
  }
  // `isPending` is also true while a failed query runs again, which must not discard the typed word.
  if (!query.isFetched) {
    return (
      <Screen title={title}>
        <LoadingState />
      </Screen>
    );
  }
  return (
    <DeleteDataForm
      counts={query.isSuccess ? query.data : undefined}
      readError={query.error}
      deleteTask={deleteTask}
    />
  );
}
