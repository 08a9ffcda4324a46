import type { AnalysisLabel } from '@/lib/domain/entities';

import type { ManifestRow } from './manifest';

export interface Outcome {
  row: Pick<ManifestRow, 'label' | 'is_tight_crop'>;
  shownLabel: AnalysisLabel;
  confidence: number;
}

interface Figure {
  name: string;
  isIncluded: (row: Outcome['row']) => boolean;
  /** Leaves out the images that are not shown as a tick. */
  requiresTickResult?: boolean;
  countedLabels: AnalysisLabel[];
  /** In percent. */
  target?: { atMost: number } | { atLeast: number };
}

const TICK_LABELS: AnalysisLabel[] = ['adult_tick', 'nymph', 'engorged_tick'];

function isTick({ label }: Pick<ManifestRow, 'label'>): boolean {
  return label !== undefined && label !== 'not_tick';
}

function isNegative({ label }: Outcome['row']): boolean {
  return label === 'not_tick';
}

function createStageFigure(stage: AnalysisLabel): Figure {
  return {
    name: `Stage right among ${stage} shown as a tick`,
    isIncluded: (row) => row.label === stage,
    requiresTickResult: true,
    countedLabels: [stage],
  };
}

const FIGURES: Figure[] = [
  {
    name: 'Ticks shown as not_tick',
    isIncluded: isTick,
    countedLabels: ['not_tick'],
    target: { atMost: 2 },
  },
  {
    name: 'Negatives shown as a tick',
    isIncluded: isNegative,
    countedLabels: TICK_LABELS,
    target: { atMost: 5 },
  },
  {
    name: 'Tightly cropped ticks shown as a tick',
    isIncluded: (row) => isTick(row) && row.is_tight_crop,
    countedLabels: TICK_LABELS,
    target: { atLeast: 85 },
  },
  {
    name: 'Negatives shown as not_tick',
    isIncluded: isNegative,
    countedLabels: ['not_tick'],
    target: { atLeast: 50 },
  },
  { ...createStageFigure('adult_tick'), target: { atLeast: 80 } },
  { ...createStageFigure('engorged_tick'), target: { atLeast: 80 } },
  createStageFigure('nymph'),
  {
    name: 'Nymphs shown as a tick',
    isIncluded: (row) => row.label === 'nymph',
    countedLabels: TICK_LABELS,
  },
  { name: 'All ticks shown as a tick', isIncluded: isTick, countedLabels: TICK_LABELS },
];

function formatTarget(percent: number, target: NonNullable<Figure['target']>): string {
  const [limit, isMet] =
    'atMost' in target
      ? [`at most ${target.atMost}%`, percent <= target.atMost]
      : [`at least ${target.atLeast}%`, percent >= target.atLeast];
  return `target ${limit}: ${isMet ? 'met' : 'MISSED'}`;
}

function formatFigure(figure: Figure, outcomes: Outcome[]): string {
  const labels = outcomes
    .filter(({ row }) => figure.isIncluded(row))
    .map(({ shownLabel }) => shownLabel)
    .filter((label) => !figure.requiresTickResult || TICK_LABELS.includes(label));
  if (labels.length === 0) {
    return `${figure.name}: no such images`;
  }
  const count = labels.filter((label) => figure.countedLabels.includes(label)).length;
  const percent = (100 * count) / labels.length;
  const measurement = `${figure.name}: ${percent.toFixed(1)}% (${count} of ${labels.length})`;
  return figure.target ? `${measurement}, ${formatTarget(percent, figure.target)}` : measurement;
}

export function formatFigures(outcomes: Outcome[]): string {
  return FIGURES.map((figure) => formatFigure(figure, outcomes)).join('\n');
}
