// Compares each label's mean confidence with the share of its results that are right.
import type { ClassLabel } from '@/lib/domain/classifier/heads';
import { CLASS_LABELS } from '@/lib/domain/classifier/prediction';

import type { Outcome } from './figures';

/** A tick of unknown stage refutes `not_tick`, but neither confirms nor refutes a stage. */
function isVerifiable({ row, shownLabel }: Outcome): boolean {
  return row.label === 'tick_stage_unknown' ? shownLabel === 'not_tick' : row.label !== undefined;
}

function formatPercent(fraction: number): string {
  return `${(100 * fraction).toFixed(1)}%`;
}

function formatLabelReliability(label: ClassLabel, outcomes: Outcome[]): string {
  const results = outcomes.filter(({ shownLabel }) => shownLabel === label).filter(isVerifiable);
  if (results.length === 0) {
    return `Shown as ${label}: no verifiable results`;
  }
  const totalConfidence = results.reduce((sum, { confidence }) => sum + confidence, 0);
  const correctCount = results.filter(({ row }) => row.label === label).length;
  const meanConfidence = formatPercent(totalConfidence / results.length);
  const precision = formatPercent(correctCount / results.length);
  return `Shown as ${label}: mean confidence ${meanConfidence}, right ${precision} (${correctCount} of ${results.length})`;
}

export function formatReliability(outcomes: Outcome[]): string {
  return CLASS_LABELS.map((label) => formatLabelReliability(label, outcomes)).join('\n');
}
