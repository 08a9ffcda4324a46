import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Text } from '@/components/ui/Text';
import { OVERLAY_COLORS } from '@/constants/cameraColors';
import { RADIUS } from '@/constants/layout';
import { useAnnouncement } from '@/lib/hooks/useAnnouncement';
import { SELF_TIMER_SECONDS } from '@/lib/hooks/useSelfTimer';
import { useTheme } from '@/lib/hooks/useTheme';

const DIAMETER = 116;
const CENTER = DIAMETER / 2;
const RING_RADIUS = 50;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
const GAP_DEGREES = 12;
const STEP_DEGREES = 360 / SELF_TIMER_SECONDS;
const SEGMENT_LENGTH = (RING_LENGTH * (STEP_DEGREES - GAP_DEGREES)) / 360;

interface CountdownProps {
  remainingSeconds: number;
}

/** The remaining seconds, inside a ring with one segment for each. */
export function Countdown({ remainingSeconds }: CountdownProps): ReactElement {
  const { colors } = useTheme();
  useAnnouncement(String(remainingSeconds));
  return (
    <View style={styles.disc}>
      <Svg aria-hidden width={DIAMETER} height={DIAMETER} style={StyleSheet.absoluteFill}>
        {Array.from({ length: SELF_TIMER_SECONDS }, (_, index) => (
          <Circle
            key={index}
            cx={CENTER}
            cy={CENTER}
            r={RING_RADIUS}
            fill="none"
            stroke={index < remainingSeconds ? colors.accent : colors.separator}
            strokeWidth={4}
            strokeLinecap="round"
            strokeDasharray={[SEGMENT_LENGTH, RING_LENGTH]}
            transform={`rotate(${index * STEP_DEGREES + GAP_DEGREES / 2 - 90} ${CENTER} ${CENTER})`}
          />
        ))}
      </Svg>
      <Text role="timer" variant="hero" maxFontSizeMultiplier={1}>
        {remainingSeconds}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    width: DIAMETER,
    height: DIAMETER,
    borderRadius: RADIUS.pill,
    backgroundColor: OVERLAY_COLORS.controlFill,
  },
});
