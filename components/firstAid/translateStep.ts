import type { TFunction } from 'i18next';

import type { GuideStep } from '@/lib/domain/guides';

import { STEP_CONTENT } from './stepContent';

interface StepMessages {
  position: string;
  title: string;
  text: string;
  caution: string | undefined;
  tip: string | undefined;
  /** The position, title, text, caution and tip as one string for screen readers. */
  announcement: string;
}

export function translateStep(step: GuideStep, t: TFunction): StepMessages {
  const { cautionKey, tipKey } = STEP_CONTENT[step.id];
  const position = t(`guides.position.${step.section}`, {
    number: step.number,
    stepCount: step.sectionStepCount,
  });
  const title = t(`guides.steps.${step.id}.title`);
  const text = t(`guides.steps.${step.id}.text`);
  const caution = cautionKey && t(`guides.cautions.${cautionKey}`);
  const tip = tipKey && t(`guides.tips.${tipKey}`);
  const announcement = [position, title, text, caution, tip].filter(Boolean).join('\n');
  return { position, title, text, caution, tip, announcement };
}
