import { isTickLabel } from '@/lib/domain/analysisResult';
import type { PhotoDefect } from '@/lib/domain/classifier/photoDefect';
import type { AnalysisLabel } from '@/lib/domain/entities';

import type { ManifestRow } from './manifest';

export interface Outcome {
  row: Pick<ManifestRow, 'label' | 'is_tight_crop'>;
  shownLabel: AnalysisLabel;
  confidence: number;
  defect: PhotoDefect | null;
}

interface Metric {
  name: string;
  /** Selects the denominator. */
  isIncluded: (outcome: Outcome) => boolean;
  /** Selects the numerator among the included outcomes. */
  isCounted: (outcome: Outcome) => boolean;
  /** In percent. */
  target?: { atMost: number } | { atLeast: number };
}

export function isTick({ label }: Pick<ManifestRow, 'label'>): boolean {
  return label !== undefined && label !== 'not_tick';
}

function isNegative({ row }: Outcome): boolean {
  return row.label === 'not_tick';
}

function hasKnownStage({ row }: Outcome): boolean {
  return row.label !== undefined && row.label !== 'tick_stage_unknown';
}

export function isShownAsTick({ shownLabel }: Outcome): boolean {
  return isTickLabel(shownLabel);
}

export function isShownAsNotTick({ shownLabel }: Outcome): boolean {
  return shownLabel === 'not_tick';
}

const METRICS: Metric[] = [
  {
    name: 'Tightly cropped ticks shown as a tick',
    isIncluded: ({ row }) => isTick(row) && row.is_tight_crop,
    isCounted: isShownAsTick,
    target: { atLeast: 90 },
  },
  {
    name: 'All ticks shown as a tick',
    isIncluded: ({ row }) => isTick(row),
    isCounted: isShownAsTick,
    target: { atLeast: 83 },
  },
  {
    name: 'Ticks shown as not_tick',
    isIncluded: ({ row }) => isTick(row),
    isCounted: isShownAsNotTick,
    target: { atMost: 1.5 },
  },
  {
    name: 'Negatives shown as a tick',
    isIncluded: isNegative,
    isCounted: isShownAsTick,
    target: { atMost: 5 },
  },
  {
    name: 'Negatives shown as not_tick',
    isIncluded: isNegative,
    isCounted: isShownAsNotTick,
    target: { atLeast: 50 },
  },
  {
    name: 'Precision of engorged_tick',
    isIncluded: (outcome) => outcome.shownLabel === 'engorged_tick' && hasKnownStage(outcome),
    isCounted: ({ row }) => row.label === 'engorged_tick',
    target: { atLeast: 70 },
  },
  {
    name: 'Engorged ticks shown as engorged_tick',
    isIncluded: ({ row }) => row.label === 'engorged_tick',
    isCounted: ({ shownLabel }) => shownLabel === 'engorged_tick',
  },
  {
    name: 'Nymphs shown as a tick',
    isIncluded: ({ row }) => row.label === 'nymph',
    isCounted: isShownAsTick,
  },
  {
    name: 'Images shown as unusable',
    isIncluded: () => true,
    isCounted: ({ defect }) => defect !== null,
  },
];

/** For tick photos that were degraded on purpose. */
export const DEGRADED_METRICS: Metric[] = [
  {
    name: 'Shown as not_tick',
    isIncluded: () => true,
    isCounted: isShownAsNotTick,
    target: { atMost: 2 },
  },
  { name: 'Shown as a tick', isIncluded: () => true, isCounted: isShownAsTick },
  { name: 'Shown as unusable', isIncluded: () => true, isCounted: ({ defect }) => defect !== null },
];

function formatTarget(percent: number, target: NonNullable<Metric['target']>): string {
  const [limit, isMet] =
    'atMost' in target
      ? [`at most ${target.atMost}%`, percent <= target.atMost]
      : [`at least ${target.atLeast}%`, percent >= target.atLeast];
  return `target ${limit}: ${isMet ? 'met' : 'MISSED'}`;
}

function formatMetric(metric: Metric, outcomes: Outcome[]): string {
  const includedOutcomes = outcomes.filter(metric.isIncluded);
  if (includedOutcomes.length === 0) {
    return `${metric.name}: no such images`;
  }
  const count = includedOutcomes.filter(metric.isCounted).length;
  const percent = (100 * count) / includedOutcomes.length;
  const measurement = `${metric.name}: ${percent.toFixed(1)}% (${count} of ${includedOutcomes.length})`;
  return metric.target ? `${measurement}, ${formatTarget(percent, metric.target)}` : measurement;
}

export function formatMetrics(outcomes: Outcome[], metrics = METRICS): string {
  return metrics.map((metric) => formatMetric(metric, outcomes)).join('\n');
}
