import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { RADIUS, SPACING } from '@/constants/layout';
import { isLastInSection, type GuideStep } from '@/lib/domain/guides';
import { createThemedStyles } from '@/lib/hooks/useTheme';
import type { HandsFreeStatus } from '@/lib/services/handsFree';

import { useCountdown } from './useCountdown';

interface HandsFreeBarProps {
  status: HandsFreeStatus;
  step: GuideStep;
  onPause: () => void;
  onResume: () => void;
  onRepeat: () => void;
}

export function HandsFreeBar({
  status,
  step,
  onPause,
  onResume,
  onRepeat,
}: HandsFreeBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const remainingSeconds = useCountdown(status);

  function getContent(): { message: string; label: string; onPress: () => void } {
    const messages = t('guides.handsFree', { returnObjects: true, seconds: remainingSeconds });
    if (status.phase !== 'stopped') {
      return { message: messages[status.phase], label: messages.pause, onPress: onPause };
    }
    return isLastInSection(step)
      ? { message: messages.end[step.section], label: messages.repeat, onPress: onRepeat }
      : { message: messages.paused, label: messages.resume, onPress: onResume };
  }

  const { message, ...buttonProps } = getContent();
  return (
    <View style={styles.bar}>
      <View style={styles.row}>
        <Icon name={status.silenceReason ? 'speakerOff' : 'speakerFilled'} size={22} />
        <View style={styles.texts}>
          <Text variant="bodyStrong" style={styles.message}>
            {message}
          </Text>
          {status.silenceReason && (
            <Text variant="caption">{t(`guides.handsFree.${status.silenceReason}`)}</Text>
          )}
        </View>
        <TextButton {...buttonProps} />
      </View>
      {status.phase === 'waiting' && (
        <View
          style={[styles.countdown, { width: `${(100 * remainingSeconds) / status.waitSeconds}%` }]}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    overflow: 'hidden',
    borderRadius: RADIUS.button,
    borderCurve: 'continuous',
    backgroundColor: colors.accentSoft,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 48,
    paddingHorizontal: SPACING.lg,
  },
  texts: { flex: 1, paddingVertical: SPACING.sm },
  message: { fontVariant: ['tabular-nums'] },
  countdown: { position: 'absolute', bottom: 0, height: 4, backgroundColor: colors.accent },
}));
