import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorScene } from '@/components/illustrations/states/ErrorScene';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { NewerDatabaseError } from '@/lib/db/migrateDatabase';
import { useOpenTab } from '@/lib/hooks/useOpenTab';
import { useServiceMutation } from '@/lib/hooks/useServiceMutation';
import { refreshReminders } from '@/lib/services/notifications';

export function getReadErrorCause(error: Error): 'newerDatabase' | 'readError' {
  return error instanceof NewerDatabaseError ? 'newerDatabase' : 'readError';
}

interface RetryButtonProps {
  isCompact?: boolean;
}

/** Repeats the launch work, which reloads every query. */
export function RetryButton({ isCompact }: RetryButtonProps): ReactElement {
  const { t } = useTranslation();
  const retryTask = useServiceMutation(refreshReminders);
  return (
    <Button
      isCompact={isCompact}
      label={t('common.retry')}
      isBusy={retryTask.isPending}
      onPress={retryTask.runTask}
    />
  );
}

interface ReadErrorStateProps {
  error: Error;
}

export function ReadErrorState({ error }: ReadErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const cause = getReadErrorCause(error);
  return (
    <EmptyState
      illustration={<ErrorScene />}
      title={t(`states.${cause}.title`)}
      message={t(`states.${cause}.message`)}
    >
      {cause === 'readError' && <RetryButton />}
      <Button
        variant="secondary"
        label={t('states.openFirstAid')}
        onPress={() => openTab('/first-aid')}
      />
      {cause === 'readError' && (
        <Button
          variant="plain"
          label={t('backup.restore.link')}
          onPress={() => router.navigate('/data/restore')}
        />
      )}
    </EmptyState>
  );
}
