import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/lib/hooks/useTheme';

import { Card, CardBody } from './Card';

const PULSE_DURATION_MS = 800;
const TITLE_BAR_WIDTHS = ['55%', '70%', '45%'] as const;

/** Placeholder cards. Reanimated stops the pulse under reduced motion. */
export function LoadingState(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.list, pulseStyle]}
    >
      {TITLE_BAR_WIDTHS.map((width) => (
        <Card key={width}>
          <CardBody>
            <View style={[styles.bar, { width }]} />
            <View style={styles.bar} />
            <View style={[styles.bar, styles.shortBar]} />
          </CardBody>
        </Card>
      ))}
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: { gap: SPACING.md },
  bar: { height: 14, borderRadius: RADIUS.small, backgroundColor: colors.surfaceRaised },
  shortBar: { width: '30%' },
}));
