import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ReminderScene } from '@/components/illustrations/states/ReminderScene';
import { BenefitList } from '@/components/ui/BenefitList';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useServiceMutation } from '@/lib/hooks/useServiceMutation';
import { useServiceSnapshot } from '@/lib/hooks/useServiceQuery';
import {
  answerNotificationPrompt,
  isNotificationPromptDue,
} from '@/lib/services/notificationPrompt';

/** iOS cannot present the sheet until the form's modal has closed. */
const PRESENTATION_DELAY_MS = 700;

/** Explains reminders before the system's permission prompt. */
export function NotificationPrompt(): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const isDue = useServiceSnapshot(['notificationPrompt'], isNotificationPromptDue).data ?? false;
  const answerTask = useServiceMutation(answerNotificationPrompt);

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsOpen(true), PRESENTATION_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  function answerPrompt(isAccepted: boolean): void {
    setIsOpen(false);
    answerTask.runTask(isAccepted);
  }

  return (
    <Sheet isVisible={isOpen && isDue} onClose={() => answerPrompt(false)}>
      <View style={styles.illustration}>
        <ReminderScene />
      </View>
      <Text role="heading" variant="heading" align="center">
        {t('reminders.prompt.title')}
      </Text>
      <Text color="textSecondary" align="center">
        {t('reminders.prompt.message')}
      </Text>
      <BenefitList
        benefits={[
          { icon: 'calendar', text: t('reminders.prompt.schedule') },
          { icon: 'lock', text: t('reminders.prompt.privacy') },
          { icon: 'clock', text: t('reminders.prompt.settings') },
        ]}
      />
      <Button label={t('reminders.prompt.accept')} onPress={() => answerPrompt(true)} />
      <Button
        isCompact
        variant="plain"
        label={t('common.notNow')}
        onPress={() => answerPrompt(false)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  illustration: { alignSelf: 'center', width: '42%' },
});
