import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';
import type { GuideStep } from '@/lib/domain/guides';
import { createThemedStyles } from '@/lib/hooks/useTheme';

interface GuideProgressProps {
  steps: GuideStep[];
  stepIndex: number;
}

/** One segment per step, with a wider gap between removal and aftercare. */
export function GuideProgress({ steps, stepIndex }: GuideProgressProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('guides.progress')}
      aria-valuemin={0}
      aria-valuemax={steps.length}
      aria-valuenow={stepIndex + 1}
      style={styles.bar}
    >
      {steps.map((step, index) => (
        <View
          key={step.id}
          style={[
            styles.segment,
            step.section === 'removal' && styles.removalSegment,
            index > 0 && step.number === 1 && styles.sectionStart,
            index <= stepIndex && styles.reached,
          ]}
        />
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
  removalSegment: { flex: 2 },
  sectionStart: { marginLeft: SPACING.sm },
  reached: { backgroundColor: colors.accent },
}));
