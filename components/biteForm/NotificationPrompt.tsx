import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ReminderScene } from '@/components/illustrations/states/ReminderScene';
import { BenefitList } from '@/components/ui/BenefitList';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { SheetControls } from '@/components/ui/useSheet';
import type { Reminder } from '@/lib/domain/entities';
import { useFormatters } from '@/lib/hooks/useFormatters';
import { useHasExtraLargeText } from '@/lib/hooks/useHasLargeText';
import { useIsShortWindow } from '@/lib/hooks/useIsShortWindow';
import { useServiceMutation } from '@/lib/hooks/useServiceMutation';
import { answerNotificationPrompt } from '@/lib/services/notificationPrompt';

interface NotificationPromptProps {
  sheet: SheetControls;
  reminderCount: number;
  lastReminder: Reminder;
  onAnswered: () => void;
}

/** Explains reminders before the system's permission prompt. */
export function NotificationPrompt({
  sheet,
  reminderCount,
  lastReminder,
  onAnswered,
}: NotificationPromptProps): ReactElement {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatters();
  const hasExtraLargeText = useHasExtraLargeText();
  const isShortWindow = useIsShortWindow();
  const answerTask = useServiceMutation(answerNotificationPrompt);
  const schedule = t('reminders.prompt.schedule', {
    count: reminderCount,
    date: formatShortDate(new Date(lastReminder.dueAt)),
  });

  function answerPrompt(isAccepted: boolean): void {
    sheet.closeSheet(() => {
      answerTask.runTask(isAccepted);
      onAnswered();
    });
  }

  const footer = (
    <>
      <Button label={t('reminders.prompt.accept')} onPress={() => answerPrompt(true)} />
      <Button
        isCompact
        variant="plain"
        label={t('common.notNow')}
        onPress={() => answerPrompt(false)}
      />
    </>
  );
  return (
    <Sheet {...sheet.sheetState} onClose={() => answerPrompt(false)} footer={footer}>
      {!hasExtraLargeText && !isShortWindow && (
        <View style={styles.illustration}>
          <ReminderScene />
        </View>
      )}
      <Text role="heading" variant="heading" align="center">
        {t('reminders.prompt.title')}
      </Text>
      <Text color="textSecondary" align="center">
        {t('reminders.prompt.message')}
      </Text>
      <BenefitList
        benefits={[
          { icon: 'calendar', text: schedule },
          { icon: 'lock', text: t('reminders.prompt.privacy') },
          { icon: 'clock', text: t('reminders.prompt.settings') },
        ]}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  illustration: { alignSelf: 'center', width: '42%' },
});
