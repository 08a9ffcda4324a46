import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FieldError } from '@/components/ui/FieldError';
import { Text } from '@/components/ui/Text';
import { OVERLAY_COLORS } from '@/constants/cameraColors';
import { RADIUS, SPACING } from '@/constants/layout';

import { Countdown } from './Countdown';

interface ViewfinderStatusProps {
  isTimerOn: boolean;
  /** Null while the self-timer is not running. */
  remainingSeconds: number | null;
  hasCaptureFailed: boolean;
}

/** The countdown, the capture error or a hint, in this order of priority. */
export function ViewfinderStatus({
  isTimerOn,
  remainingSeconds,
  hasCaptureFailed,
}: ViewfinderStatusProps): ReactElement {
  const { t } = useTranslation();
  if (remainingSeconds !== null) {
    return <Countdown remainingSeconds={remainingSeconds} />;
  }
  return (
    <View style={styles.hint}>
      {hasCaptureFailed ? (
        <FieldError message={t('camera.captureFailed')} />
      ) : (
        <Text variant="label" align="center">
          {t(isTimerOn ? 'camera.timer.hint' : 'camera.distanceHint')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
    backgroundColor: OVERLAY_COLORS.controlFill,
  },
});
