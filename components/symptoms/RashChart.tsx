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

const CHART_HEIGHT = 168;
const PLOT = { top: 34, bottom: 140, horizontalInset: 36 };
const LABEL_STYLE = {
  fontFamily: FONT_FAMILIES.semiBold,
  fontSize: 13,
  textAnchor: 'middle',
} as const;

interface ChartLayout {
  points: (RashMeasurement & { x: number; y: number })[];
  thresholdY: number;
}

/** Time runs linearly along x. The y axis starts at 0 and always includes the threshold. */
function computeChartLayout(measurements: RashMeasurement[], width: number): ChartLayout {
  const times = measurements.map(({ at }) => Date.parse(at));
  const startTime = Math.min(...times);
  const duration = Math.max(...times) - startTime;
  const maxDiameterCm = Math.max(
    RED_RASH_DIAMETER_CM,
    ...measurements.map(({ diameterCm }) => diameterCm),
  );
  const pointsPerCm = (PLOT.bottom - PLOT.top) / maxDiameterCm;

  const points = measurements.map(({ at, diameterCm }) => {
    const progress = duration === 0 ? 0.5 : (Date.parse(at) - startTime) / duration;
    const x = PLOT.horizontalInset + progress * (width - 2 * PLOT.horizontalInset);
    return { at, diameterCm, x, y: PLOT.bottom - diameterCm * pointsPerCm };
  });
  return { points, thresholdY: PLOT.bottom - RED_RASH_DIAMETER_CM * pointsPerCm };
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
            <Line
              x2={width}
              y1={thresholdY}
              y2={thresholdY}
              stroke={colors.red}
              strokeWidth={1.5}
              strokeDasharray="4 4"
            />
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
            {endPoints.map(({ x, y, diameterCm }, index) => (
              <SvgText
                key={index}
                transform={`translate(${x} ${y - 12})`}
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
            <Line
              x2={20}
              y1={1}
              y2={1}
              stroke={colors.red}
              strokeWidth={1.5}
              strokeDasharray="4 4"
            />
          </Svg>
          <Text variant="caption" color="textSecondary">
            {t('overview.rashChart.threshold', { diameter: formatDiameter(RED_RASH_DIAMETER_CM) })}
          </Text>
        </View>
      </CardBody>
    </Card>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
