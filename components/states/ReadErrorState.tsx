import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorScene } from '@/components/illustrations/states/ErrorScene';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { NewerDatabaseError } from '@/lib/db/migrateDatabase';
import { useOpenTab } from '@/lib/hooks/useOpenTab';
import { useServiceMutation } from '@/lib/hooks/useServiceMutation';
import { refreshReminders } from '@/lib/services/notifications';

interface ReadErrorStateProps {
  error: Error;
}

/** A retry repeats the launch work, which reloads every query. */
export function ReadErrorState({ error }: ReadErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const retryTask = useServiceMutation(refreshReminders);
  const cause = error instanceof NewerDatabaseError ? 'newerDatabase' : 'readError';
  return (
    <EmptyState
      illustration={<ErrorScene />}
      title={t(`states.${cause}.title`)}
      message={t(`states.${cause}.message`)}
    >
      {cause === 'readError' && (
        <Button
          label={t('common.retry')}
          isBusy={retryTask.isPending}
          onPress={retryTask.runTask}
        />
      )}
      <Button
        variant="secondary"
        label={t('states.openFirstAid')}
        onPress={() => openTab('/first-aid')}
      />
    </EmptyState>
  );
}
