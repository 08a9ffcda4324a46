import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { LevelIcon } from '@/components/level/LevelIndicators';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import type { Level } from '@/lib/domain/entities';
import { useLayoutSize } from '@/lib/hooks/useLayoutSize';
import { createThemedStyles, useTheme } from '@/lib/hooks/useTheme';

const MIN_COLUMN_WIDTH = 45;
/** In narrower columns, only the first label has the word "Day". */
const MIN_FULL_LABEL_WIDTH = 52;

export interface TrendDot {
  id: string;
  dayOffset: number;
  /** Null for a reminder that is still open. */
  level: Level | null;
}

/** Returns the width that spreads `dotCount` dots evenly over the fewest rows. */
function computeColumnWidth(dotCount: number, rowWidth: number, minColumnWidth: number): number {
  // rowWidth is 0 before the first layout.
  if (rowWidth < minColumnWidth) {
    return minColumnWidth;
  }
  const rowCount = Math.ceil(dotCount / Math.floor(rowWidth / minColumnWidth));
  return Math.floor(rowWidth / Math.ceil(dotCount / rowCount));
}

interface ReminderDotProps {
  isNext: boolean;
}

function ReminderDot({ isNext }: ReminderDotProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width={24} height={24}>
      <Circle
        cx={12}
        cy={12}
        r={8.5}
        fill="none"
        strokeWidth={isNext ? 2.5 : 1.5}
        stroke={isNext ? colors.accent : colors.outline}
      />
    </Svg>
  );
}

interface TrendDotsProps {
  dots: TrendDot[];
}

/** Wraps instead of scrolling, so that the latest check-in is always visible. */
export function TrendDots({ dots }: TrendDotsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const { width, onLayout } = useLayoutSize();
  const columnWidth = computeColumnWidth(dots.length, width, MIN_COLUMN_WIDTH * fontScale);
  const hasFullLabels = columnWidth >= MIN_FULL_LABEL_WIDTH * fontScale;
  const nextReminderIndex = dots.findIndex(({ level }) => level === null);
  return (
    <View onLayout={onLayout} style={styles.dots}>
      {dots.map(({ id, level, dayOffset }, index) => {
        const day = t('terms.day', { dayOffset });
        const status = level ? t(`terms.levels.${level}`) : t('biteDetail.plannedCheckIn');
        return (
          <View key={id} accessible aria-label={`${day}: ${status}`} style={{ width: columnWidth }}>
            <View style={styles.track}>
              <View style={[styles.connector, index === 0 && styles.hidden]} />
              {level ? (
                <LevelIcon level={level} />
              ) : (
                <ReminderDot isNext={index === nextReminderIndex} />
              )}
              <View style={[styles.connector, index === dots.length - 1 && styles.hidden]} />
            </View>
            <Text variant="caption" color="textSecondary" align="center">
              {hasFullLabels || index === 0 ? day : dayOffset}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  dots: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACING.md,
    marginHorizontal: SPACING.sm,
    marginVertical: SPACING.lg,
  },
  track: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    height: 26,
    marginBottom: SPACING.xs,
  },
  connector: { flex: 1, height: 2, backgroundColor: colors.separator },
  hidden: { opacity: 0 },
}));
