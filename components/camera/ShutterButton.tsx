import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING } from '@/constants/layout';
import { SELF_TIMER_SECONDS } from '@/lib/hooks/useSelfTimer';
import { createThemedStyles, useTheme } from '@/lib/hooks/useTheme';

interface ShutterButtonProps {
  action: 'capture' | 'startTimer' | 'stopTimer';
  isDisabled: boolean;
  isBusy: boolean;
  onPress: () => void;
}

const LABEL_KEYS = {
  capture: 'camera.shutter',
  startTimer: 'camera.timer.start',
  stopTimer: 'camera.timer.stop',
} as const;

export function ShutterButton({
  action,
  isDisabled,
  isBusy,
  onPress,
}: ShutterButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={t(LABEL_KEYS[action], { seconds: SELF_TIMER_SECONDS })}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={styles.ring}
    >
      <View style={[styles.disc, action === 'stopTimer' && styles.stopSquare]}>
        {isBusy && <ActivityIndicator aria-hidden color={colors.background} />}
        {!isBusy && action === 'startTimer' && (
          <Text variant="heading" color="background" align="center">
            {t('camera.timer.duration', { seconds: SELF_TIMER_SECONDS })}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  ring: {
    width: 78,
    height: 78,
    padding: SPACING.xs,
    borderWidth: 3,
    borderRadius: RADIUS.pill,
    borderColor: colors.text,
  },
  disc: {
    flex: 1,
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.text,
  },
  stopSquare: { margin: SPACING.lg, borderRadius: RADIUS.small },
}));
