import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { PhotoImage } from '@/components/photos/PhotoImage';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { Screen } from '@/components/ui/Screen';
import { ValueBar } from '@/components/ui/ValueBar';
import { RADIUS, SPACING } from '@/constants/layout';
import type { ImageFile } from '@/lib/domain/image';
import { createThemedStyles, useTheme } from '@/lib/hooks/useTheme';

interface ProgressStepProps {
  /** Null while the crop is being rendered. */
  crop: ImageFile | null;
  progress: number;
}

export function ProgressStep({ crop, progress }: ProgressStepProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const illustration = (
    <View style={styles.frame}>
      <Icon name="scan" size={56} />
      {crop && (
        <PhotoImage
          photo={crop}
          description={t('analysis.image')}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
  return (
    <Screen title={t('analysis.title')}>
      <EmptyState
        illustration={illustration}
        title={t('analysis.progress.title')}
        message={t('analysis.progress.message')}
      >
        <View style={styles.progress}>
          <ActivityIndicator aria-hidden color={colors.accent} />
          <ValueBar label={t('analysis.progress.title')} value={progress} style={styles.bar} />
        </View>
      </EmptyState>
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    width: '100%',
    aspectRatio: 1,
    overflow: 'hidden',
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.surfaceRaised,
  },
  progress: { flexDirection: 'row', alignItems: 'center', alignSelf: 'center', gap: SPACING.md },
  bar: { width: 180 },
}));
