import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PhotoImage } from '@/components/photos/PhotoImage';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { Screen } from '@/components/ui/Screen';
import { ValueBar } from '@/components/ui/ValueBar';
import { RADIUS } from '@/constants/layout';
import type { ImageFile } from '@/lib/domain/image';
import { createThemedStyles } from '@/lib/hooks/useTheme';

interface ProgressStepProps {
  /** Null while the crop is being rendered. */
  crop: ImageFile | null;
  progress: number;
}

export function ProgressStep({ crop, progress }: ProgressStepProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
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
        <ValueBar label={t('analysis.progress.title')} value={progress} style={styles.bar} />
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
  bar: { alignSelf: 'center', width: 216 },
}));
