import type { TFunction } from 'i18next';

import {
  getGuideStep,
  getPauseSeconds,
  isLastInSection,
  type GuideStep,
} from '@/lib/domain/guides';
import { removeSoftHyphens } from '@/lib/i18n/softHyphens';
import type { SpokenStep } from '@/lib/services/handsFree';

import { translateStep } from './translateStep';

function getSpokenText(step: GuideStep, t: TFunction): string {
  const { position, title, text, caution, tip } = translateStep(step, t);
  const sentences = [
    // A German voice reads a number before a full stop as an ordinal.
    `${position}:`,
    title.endsWith('?') ? title : `${title}.`,
    text,
    caution,
    tip,
    isLastInSection(step) && t('guides.handsFree.spokenEnd'),
  ];
  return removeSoftHyphens(sentences.filter(Boolean).join(' '));
}

/** Returns the steps from `startIndex` to the end of its section. Only the user leaves a section. */
export function listSpokenSteps(
  steps: GuideStep[],
  startIndex: number,
  t: TFunction,
): SpokenStep[] {
  const { section } = getGuideStep(steps, startIndex);
  return steps.flatMap((step, stepIndex) =>
    stepIndex >= startIndex && step.section === section
      ? { stepIndex, text: getSpokenText(step, t), pauseSeconds: getPauseSeconds(step) }
      : [],
  );
}
