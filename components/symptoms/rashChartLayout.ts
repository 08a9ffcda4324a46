import { RED_RASH_DIAMETER_CM } from '@/lib/domain/level';
import type { RashMeasurement } from '@/lib/domain/symptomHistory';

export const CHART_HEIGHT = 168;
export const PLOT = { top: 34, bottom: 140, horizontalInset: 36 };

/** Distances from a point to the baseline of its label, and to the top of a label above it. */
const LABEL_OFFSETS = { above: 12, below: 22, top: 30 };

interface ChartPoint extends RashMeasurement {
  x: number;
  y: number;
  labelY: number;
}

interface ChartLayout {
  points: ChartPoint[];
  thresholdY: number;
}

/** A label is above its point, unless the threshold line would cross it there. */
function computeLabelY(y: number, thresholdY: number): number {
  const isCrossed = y > thresholdY && y - LABEL_OFFSETS.top < thresholdY;
  return isCrossed ? y + LABEL_OFFSETS.below : y - LABEL_OFFSETS.above;
}

/** Time runs linearly along x. The y axis starts at 0 and always includes the threshold. */
export function computeChartLayout(measurements: RashMeasurement[], width: number): ChartLayout {
  const times = measurements.map(({ at }) => Date.parse(at));
  const startTime = Math.min(...times);
  const duration = Math.max(...times) - startTime;
  const maxDiameterCm = Math.max(
    RED_RASH_DIAMETER_CM,
    ...measurements.map(({ diameterCm }) => diameterCm),
  );
  const pointsPerCm = (PLOT.bottom - PLOT.top) / maxDiameterCm;
  const thresholdY = PLOT.bottom - RED_RASH_DIAMETER_CM * pointsPerCm;

  const points = measurements.map(({ at, diameterCm }) => {
    const progress = duration === 0 ? 0.5 : (Date.parse(at) - startTime) / duration;
    const x = PLOT.horizontalInset + progress * (width - 2 * PLOT.horizontalInset);
    const y = PLOT.bottom - diameterCm * pointsPerCm;
    return { at, diameterCm, x, y, labelY: computeLabelY(y, thresholdY) };
  });
  return { points, thresholdY };
}
