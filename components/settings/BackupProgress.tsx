import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { BUTTON_HEIGHT, RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/lib/hooks/useTheme';

interface BackupProgressProps {
  step: 'saving' | 'checking' | 'restoring';
  /** From 0 to 1. */
  progress: number;
}

/** Keeps the screen on, because the system suspends the work when the phone locks. */
export function BackupProgress({ step, progress }: BackupProgressProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const label = t(`backup.progress.${step}`);
  const percent = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.container}
    >
      <Text variant="secondaryStrong" align="center">
        {label}
      </Text>
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${percent}%` }]} />
      </View>
      <Text variant="caption" color="textSecondary" align="center">
        {t('backup.progress.hint')}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { justifyContent: 'space-between', gap: SPACING.xs, minHeight: BUTTON_HEIGHT },
  track: { borderRadius: RADIUS.pill, backgroundColor: colors.separator },
  bar: { height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.accent },
}));
