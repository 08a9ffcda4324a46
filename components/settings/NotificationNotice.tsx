import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useDependencies } from '@/lib/hooks/useDependencies';
import { usePermission } from '@/lib/hooks/usePermission';
import { useServiceMutation } from '@/lib/hooks/useServiceMutation';
import { useSettings } from '@/lib/hooks/useSettingsQueries';
import { useTask } from '@/lib/hooks/useTask';
import { answerNotificationPrompt } from '@/lib/services/notificationPrompt';

/** Appears while reminders are on but the system would not show them. */
export function NotificationNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { notificationScheduler, openSystemSettings } = useDependencies();
  const remindersOn = useSettings().data?.remindersOn ?? false;
  const { status } = usePermission('notifications', notificationScheduler.permission);
  const promptTask = useServiceMutation((context) => answerNotificationPrompt(context, true));
  const systemSettingsTask = useTask(openSystemSettings);

  if (!remindersOn || status === undefined || status === 'granted') {
    return null;
  }
  const isDenied = status === 'denied';
  return (
    <Notice
      tone={isDenied ? 'yellow' : 'accent'}
      icon={isDenied ? 'bellOff' : 'bellFilled'}
      title={t(`settings.notifications.${status}.title`)}
      message={t(`settings.notifications.${status}.message`)}
    >
      <Button
        isCompact
        variant="surface"
        label={isDenied ? t('common.openSystemSettings') : t('settings.notifications.allow')}
        onPress={isDenied ? systemSettingsTask.runTask : promptTask.runTask}
      />
    </Notice>
  );
}
