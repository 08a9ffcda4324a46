import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/lib/hooks/useTheme';
import type { ReportProgress } from '@/lib/services/report';

/** The printer reports no progress, so the bar rests at a fixed value while it runs. */
const PHASE_PERCENTS = { photos: 75, printing: 90 };

function getPercent(progress: ReportProgress): number {
  const fraction = progress.phase === 'photos' ? progress.photoNumber / progress.photoCount : 1;
  return Math.round(PHASE_PERCENTS[progress.phase] * fraction);
}

interface ExportProgressProps {
  progress: ReportProgress;
}

export function ExportProgress({ progress }: ExportProgressProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const percent = getPercent(progress);
  const label = t(`report.export.progress.${progress.phase}`, progress);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.progress}
    >
      <Text variant="secondaryStrong" color="textSecondary">
        {label}
      </Text>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  progress: { gap: SPACING.sm, marginBottom: SPACING.xs },
  track: { borderRadius: RADIUS.pill, backgroundColor: colors.separator },
  fill: { height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.accent },
}));
