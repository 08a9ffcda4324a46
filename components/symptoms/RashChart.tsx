import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Polyline, Rect, Text as SvgText } from 'react-native-svg';

import { Card, CardBody, CardHeader } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACING } from '@/constants/layout';
import { FONT_FAMILIES } from '@/constants/typography';
import { RED_RASH_DIAMETER_CM } from '@/lib/domain/level';
import type { RashMeasurement } from '@/lib/domain/symptomHistory';
import { useFormatters } from '@/lib/hooks/useFormatters';
import { useLayoutSize } from '@/lib/hooks/useLayoutSize';
import { useTheme } from '@/lib/hooks/useTheme';

import { CHART_HEIGHT, computeChartLayout, PLOT } from './rashChartLayout';

const LABEL_STYLE = {
  fontFamily: FONT_FAMILIES.semiBold,
  fontSize: 13,
  textAnchor: 'middle',
} as const;

interface ThresholdLineProps {
  width: number;
  y: number;
}

function ThresholdLine({ width, y }: ThresholdLineProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Line x2={width} y1={y} y2={y} stroke={colors.red} strokeWidth={1.5} strokeDasharray="4 4" />
  );
}

interface RashChartProps {
  measurements: RashMeasurement[];
}

export function RashChart({ measurements }: RashChartProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDiameter, formatShortDate } = useFormatters();
  const { width, onLayout } = useLayoutSize();
  const { points, thresholdY } = computeChartLayout(measurements, width);
  const endPoints = points.filter((_, index) => index === 0 || index === points.length - 1);
  const description = points
    .map(({ at, diameterCm }) => `${formatShortDate(at)}: ${formatDiameter(diameterCm)}`)
    .join(', ');
  return (
    <Card>
      <CardHeader icon="diameter" title={t('overview.rashChart.title')} />
      <CardBody>
        <View accessible role="img" aria-label={description} onLayout={onLayout}>
          <Svg width={width} height={CHART_HEIGHT}>
            <Rect
              width={width}
              height={thresholdY}
              rx={RADIUS.small}
              fill={colors.redSoft}
              opacity={0.6}
            />
            <ThresholdLine width={width} y={thresholdY} />
            <Line
              x2={width}
              y1={PLOT.bottom}
              y2={PLOT.bottom}
              stroke={colors.separator}
              strokeWidth={1.5}
            />
            <Polyline
              points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
              fill="none"
              stroke={colors.accent}
              strokeWidth={2.5}
              strokeLinejoin="round"
            />
            {points.map(({ x, y }, index) => (
              <Circle key={index} cx={x} cy={y} r={4.5} fill={colors.accent} />
            ))}
            {endPoints.map(({ x, labelY, diameterCm }, index) => (
              <SvgText
                key={index}
                transform={`translate(${x} ${labelY})`}
                fill={colors.text}
                {...LABEL_STYLE}
              >
                {formatDiameter(diameterCm)}
              </SvgText>
            ))}
            {endPoints.map(({ x, at }, index) => (
              <SvgText
                key={index}
                transform={`translate(${x} ${CHART_HEIGHT - 6})`}
                fill={colors.textSecondary}
                {...LABEL_STYLE}
              >
                {formatShortDate(at)}
              </SvgText>
            ))}
          </Svg>
        </View>
        <View style={styles.legend}>
          <Svg width={20} height={2}>
            <ThresholdLine width={20} y={1} />
          </Svg>
          <Text variant="caption" color="textSecondary" style={styles.legendText}>
            {t('overview.rashChart.threshold', { diameter: formatDiameter(RED_RASH_DIAMETER_CM) })}
          </Text>
        </View>
      </CardBody>
    </Card>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  legendText: { flex: 1 },
});
