import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { FieldError } from '@/components/ui/FieldError';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { Settings } from '@/lib/domain/settings';
import { useDependencies } from '@/lib/hooks/useDependencies';
import { useFormatters } from '@/lib/hooks/useFormatters';
import { useServiceMutation } from '@/lib/hooks/useServiceMutation';
import { updateSettings } from '@/lib/services/settings';

import { NotificationNotice } from './NotificationNotice';

interface ReminderSectionProps {
  settings: Settings;
}

export function ReminderSection({ settings }: ReminderSectionProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { DateTimePicker } = useDependencies();
  const updateTask = useServiceMutation(updateSettings);
  const [isPickingTime, setIsPickingTime] = useState(false);
  // A fixed winter date, because the day on which summer time starts lacks one hour.
  const reminderTime = new Date(2024, 0, 15, settings.reminderHour, settings.reminderMinute);

  function saveTime(time: Date): void {
    setIsPickingTime(false);
    updateTask.runTask({ reminderHour: time.getHours(), reminderMinute: time.getMinutes() });
  }

  return (
    <Section title={t('settings.reminders.section')}>
      <Card>
        <SwitchRow
          icon="bell"
          title={t('settings.reminders.title')}
          subtitle={t('settings.reminders.subtitle')}
          value={settings.remindersOn}
          onChange={(remindersOn) => updateTask.runTask({ remindersOn })}
        />
        <ListRow
          icon="clock"
          title={t('settings.reminders.time')}
          subtitle={formatTime(reminderTime)}
          isDisabled={!settings.remindersOn}
          onPress={() => setIsPickingTime(true)}
        />
      </Card>
      <FieldError message={updateTask.error ? t('settings.saveFailed') : undefined} />
      <NotificationNotice />
      {isPickingTime && (
        <DateTimePicker
          mode="time"
          title={t('settings.reminders.time')}
          value={reminderTime}
          onConfirm={saveTime}
          onCancel={() => setIsPickingTime(false)}
        />
      )}
    </Section>
  );
}
