import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { ValueBar } from '@/components/ui/ValueBar';
import { SPACING } from '@/constants/layout';
import type { ReportProgress } from '@/lib/services/report';

/** The printer reports no progress, so the bar rests at a fixed value while it runs. */
const PHASE_END_VALUES = { photos: 0.75, printing: 0.9 };

interface ExportProgressProps {
  progress: ReportProgress;
}

/** Keeps the screen on, since a large export can outlast the auto-lock time. */
export function ExportProgress({ progress }: ExportProgressProps): ReactElement {
  const { t } = useTranslation();
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const label = t(`report.export.progress.${progress.phase}`, progress);
  const fraction = progress.phase === 'photos' ? progress.photoNumber / progress.photoCount : 1;
  return (
    <View style={styles.progress}>
      <Text aria-hidden variant="secondaryStrong" color="textSecondary">
        {label}
      </Text>
      <ValueBar label={label} value={PHASE_END_VALUES[progress.phase] * fraction} />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: SPACING.sm, marginBottom: SPACING.xs },
});
