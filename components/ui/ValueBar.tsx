import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorToken } from '@/constants/colors';
import { RADIUS } from '@/constants/layout';
import { createThemedStyles, useTheme } from '@/lib/hooks/useTheme';

interface ValueBarProps {
  label: string;
  /** From 0 to 1. */
  value: number;
  color?: ColorToken;
  style?: StyleProp<ViewStyle>;
}

export function ValueBar({ label, value, color = 'accent', style }: ValueBarProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const percent = Math.round(value * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { borderRadius: RADIUS.pill, backgroundColor: colors.separator },
  fill: { minWidth: 6, height: 6, borderRadius: RADIUS.pill },
}));
