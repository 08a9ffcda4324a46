import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyJournalScene } from '@/components/illustrations/states/EmptyJournalScene';
import { CompletionScreen } from '@/components/settings/CompletionScreen';
import { DeleteDataForm } from '@/components/settings/DeleteDataForm';
import { QueryScreen } from '@/components/states/QueryScreen';
import { EmptyState } from '@/components/ui/EmptyState';
import { useServiceMutation } from '@/lib/hooks/useServiceMutation';
import { useRecordCounts } from '@/lib/hooks/useSettingsQueries';
import { deleteAllData } from '@/lib/services/deleteAllData';

export default function DeleteDataScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useRecordCounts();
  const deleteTask = useServiceMutation(deleteAllData);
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
  return (
    <QueryScreen title={title} query={query}>
      {(counts) => <DeleteDataForm counts={counts} deleteTask={deleteTask} />}
    </QueryScreen>
  );
}
