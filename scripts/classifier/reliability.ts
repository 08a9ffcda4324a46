// Compares the mean confidence of results with the share of them that is right.
import { isShownAsNotTick, isShownAsTick, isTick, type Outcome } from './metrics';

const HIGH_CONFIDENCE = 0.9;

const RESULT_GROUPS: Record<string, (outcome: Outcome) => boolean> = {
  'a tick': isShownAsTick,
  'a tick below 90%': (outcome) => isShownAsTick(outcome) && outcome.confidence < HIGH_CONFIDENCE,
  'a tick from 90%': (outcome) => isShownAsTick(outcome) && outcome.confidence >= HIGH_CONFIDENCE,
  not_tick: isShownAsNotTick,
};

function formatPercent(fraction: number): string {
  return `${(100 * fraction).toFixed(1)}%`;
}

function formatGroup(name: string, outcomes: Outcome[]): string {
  if (outcomes.length === 0) {
    return `Shown as ${name}: no labelled images`;
  }
  const totalConfidence = outcomes.reduce((sum, { confidence }) => sum + confidence, 0);
  const correctCount = outcomes.filter(
    (outcome) => isShownAsTick(outcome) === isTick(outcome.row),
  ).length;
  const meanConfidence = formatPercent(totalConfidence / outcomes.length);
  const precision = formatPercent(correctCount / outcomes.length);
  return `Shown as ${name}: mean confidence ${meanConfidence}, right ${precision} (${correctCount} of ${outcomes.length})`;
}

export function formatReliability(outcomes: Outcome[]): string {
  const labelledOutcomes = outcomes.filter(({ row }) => row.label !== undefined);
  return Object.entries(RESULT_GROUPS)
    .map(([name, isInGroup]) => formatGroup(name, labelledOutcomes.filter(isInGroup)))
    .join('\n');
}
