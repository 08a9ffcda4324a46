import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';
import type { GuideStep } from '@/lib/domain/guides';
import { createThemedStyles } from '@/lib/hooks/useTheme';

interface GuideProgressProps {
  step: GuideStep;
}

/** One segment per step of the current section. */
export function GuideProgress({ step }: GuideProgressProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('guides.progress')}
      aria-valuemin={0}
      aria-valuemax={step.sectionStepCount}
      aria-valuenow={step.number}
      style={styles.bar}
    >
      {Array.from({ length: step.sectionStepCount }, (_, index) => (
        <View key={index} style={[styles.segment, index < step.number && styles.reached]} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
  },
  segment: { flex: 1, height: 5, borderRadius: RADIUS.pill, backgroundColor: colors.separator },
  reached: { backgroundColor: colors.accent },
}));
