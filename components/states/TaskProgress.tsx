import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { ValueBar } from '@/components/ui/ValueBar';
import { BUTTON_HEIGHT, SPACING } from '@/constants/layout';

interface TaskProgressProps {
  label: string;
  /** From 0 to 1. */
  progress: number;
}

/** Keeps the screen on, because the system suspends the task when the phone locks. */
export function TaskProgress({ label, progress }: TaskProgressProps): ReactElement {
  const { t } = useTranslation();
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return (
    <View style={styles.container}>
      <Text aria-hidden variant="secondaryStrong" align="center">
        {label}
      </Text>
      <ValueBar label={label} value={progress} />
      <Text variant="caption" color="textSecondary" align="center">
        {t('states.progressHint')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'space-between', gap: SPACING.xs, minHeight: BUTTON_HEIGHT },
});
