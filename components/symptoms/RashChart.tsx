import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { Card, CardBody, CardHeader } from '@/components/ui/Card';
import { MaxFontScaleContext, Text } from '@/components/ui/Text';
import { RADIUS, SPACING } from '@/constants/layout';
import { MAX_FIXED_FONT_SCALE } from '@/constants/typography';
import { RED_RASH_DIAMETER_CM } from '@/lib/domain/level';
import { listScaleValues } from '@/lib/domain/rashScale';
import type { RashMeasurement } from '@/lib/domain/symptomHistory';
import { useFormatters } from '@/lib/hooks/useFormatters';
import { useLayoutSize } from '@/lib/hooks/useLayoutSize';
import { createThemedStyles } from '@/lib/hooks/useTheme';

import { fitColumns } from './fitColumns';
import { RashBar } from './RashBar';
import { RashChartLegend } from './RashChartLegend';

const PLOT_HEIGHT = 130;
/** Of the value above a bar, and of the date below it. */
const LABEL_HEIGHT = 28;
const MIN_COLUMN_WIDTH = 52;
const SCALE_WIDTH = 36;

interface RashChartProps {
  measurements: RashMeasurement[];
}

/** One labelled bar for each measurement. The bars scroll in front of the scale, starting at the newest. */
export function RashChart({ measurements }: RashChartProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDiameter, formatNumber, formatShortDate } = useFormatters();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FIXED_FONT_SCALE);
  const { width: viewportWidth, onLayout } = useLayoutSize();
  const { columnWidth, visibleColumnCount } = fitColumns(
    viewportWidth,
    MIN_COLUMN_WIDTH * fontScale,
  );
  const isScrollable = viewportWidth > 0 && measurements.length > visibleColumnCount;
  const scrollRef = useRef<ScrollView>(null);
  const scaleValues = listScaleValues(measurements.map(({ diameterCm }) => diameterCm));
  const pointsPerCm = PLOT_HEIGHT / Math.max(...scaleValues);

  function getLinePosition(diameterCm: number): { bottom: number } {
    return { bottom: LABEL_HEIGHT / 2 + diameterCm * pointsPerCm };
  }

  function renderColumn(measurement: RashMeasurement, index: number): ReactElement {
    const { code, diameterCm } = measurement;
    const date = formatShortDate(measurement);
    const diameter = formatDiameter(diameterCm);
    return (
      <View
        key={index}
        accessible
        aria-label={`${t(`terms.symptoms.${code}`)}, ${date}: ${diameter}`}
        style={[styles.column, { minWidth: columnWidth }]}
      >
        <Text variant="label" style={styles.value}>
          {diameter}
        </Text>
        <RashBar code={code} height={diameterCm * pointsPerCm} />
        <View style={styles.date}>
          <Text variant="caption" color="textSecondary">
            {date}
          </Text>
        </View>
      </View>
    );
  }

  return (
    <Card>
      <CardHeader icon="diameter" title={t('overview.rashChart.title')} />
      <CardBody>
        <MaxFontScaleContext value={MAX_FIXED_FONT_SCALE}>
          <View style={styles.chart}>
            {scaleValues.map((diameterCm) => (
              <View
                key={diameterCm}
                aria-hidden
                style={[styles.scaleRow, getLinePosition(diameterCm)]}
              >
                <Text variant="caption" color="textSecondary" style={styles.scaleLabel}>
                  {formatNumber(diameterCm)}
                </Text>
                <View style={styles.gridLine} />
              </View>
            ))}
            <View style={[styles.scaleRow, getLinePosition(RED_RASH_DIAMETER_CM)]}>
              <View style={styles.thresholdLine} />
            </View>
            <ScrollView
              ref={scrollRef}
              horizontal
              persistentScrollbar
              testID="rash-columns"
              onLayout={onLayout}
              style={styles.columns}
              contentContainerStyle={styles.columnsContent}
              onContentSizeChange={() => scrollRef.current?.scrollToEnd({ animated: false })}
            >
              {measurements.map(renderColumn)}
            </ScrollView>
          </View>
          {isScrollable && (
            <Text variant="caption" color="textSecondary" align="right">
              {t('overview.scrollHint')}
            </Text>
          )}
        </MaxFontScaleContext>
        <RashChartLegend codes={[...new Set(measurements.map(({ code }) => code))]} />
      </CardBody>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chart: { height: PLOT_HEIGHT + 2 * LABEL_HEIGHT },
  scaleRow: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: LABEL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
  },
  scaleLabel: { width: SCALE_WIDTH },
  gridLine: { flex: 1, height: 1, backgroundColor: colors.separator },
  thresholdLine: { flex: 1, height: 2, marginLeft: SCALE_WIDTH, backgroundColor: colors.red },
  columns: { marginLeft: SCALE_WIDTH },
  columnsContent: { flexGrow: 1 },
  column: { flexGrow: 1, alignItems: 'center', justifyContent: 'flex-end' },
  value: {
    marginBottom: 2,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.small,
    backgroundColor: colors.surface,
  },
  date: { height: LABEL_HEIGHT, justifyContent: 'center' },
}));
