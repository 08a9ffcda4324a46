import type { RemovalMethod } from './entities';

export const TOOL_IDS = ['tweezers', 'card', 'loop'] as const;
const GUIDE_IDS = [...TOOL_IDS, 'aftercare'] as const;

const REMOVAL_STEP_IDS = {
  tweezers: ['tweezersChoose', 'tweezersStretch', 'tweezersGrip', 'tweezersPull', 'tweezersLoosen'],
  card: ['cardChoose', 'cardPosition', 'cardSlot', 'cardPush', 'cardSwitch'],
  loop: ['loopOpen', 'loopPosition', 'loopTighten', 'loopPull', 'loopRetry'],
} as const;

const AFTERCARE_STEP_IDS = [
  'inspect',
  'disinfect',
  'dispose',
  'checkBody',
  'markSite',
  'watch',
  'noteDate',
] as const;

const PULL_STEP_IDS: GuideStepId[] = ['tweezersPull', 'cardPush', 'loopPull'];
const PAUSE_SECONDS = { short: 8, long: 20 };

export type ToolId = (typeof TOOL_IDS)[number];
export type GuideId = (typeof GUIDE_IDS)[number];
type GuideSection = 'removal' | 'aftercare';
export type ForwardAction = 'next' | 'finishRemoval' | 'recordBite';
export type GuideStepId =
  (typeof REMOVAL_STEP_IDS)[ToolId][number] | (typeof AFTERCARE_STEP_IDS)[number];

export interface GuideStep {
  id: GuideStepId;
  section: GuideSection;
  /** Starts at 1 in each section. */
  number: number;
  sectionStepCount: number;
}

function buildSection(section: GuideSection, stepIds: readonly GuideStepId[]): GuideStep[] {
  return stepIds.map((id, index) => ({
    id,
    section,
    number: index + 1,
    sectionStepCount: stepIds.length,
  }));
}

/** Returns the removal steps of `guideId`, if it has any, followed by the aftercare steps. */
export function listGuideSteps(guideId: GuideId): GuideStep[] {
  const removalStepIds = guideId === 'aftercare' ? [] : REMOVAL_STEP_IDS[guideId];
  return [
    ...buildSection('removal', removalStepIds),
    ...buildSection('aftercare', AFTERCARE_STEP_IDS),
  ];
}

export function parseGuideId(value: string | undefined): GuideId | null {
  return GUIDE_IDS.find((guideId) => guideId === value) ?? null;
}

/** Returns `unknown` unless `guideId` names a tool. */
export function getRemovalMethod(guideId: string | undefined): RemovalMethod {
  return TOOL_IDS.find((toolId) => toolId === guideId) ?? 'unknown';
}

export function getGuideStep(steps: readonly GuideStep[], stepIndex: number): GuideStep {
  const step = steps[stepIndex];
  if (!step) {
    throw new RangeError(`stepIndex is ${stepIndex}, expected 0 to ${steps.length - 1}`);
  }
  return step;
}

export function isLastInSection(step: GuideStep): boolean {
  return step.number === step.sectionStepCount;
}

/** Returns the time that hands-free leaves to carry `step` out. */
export function getPauseSeconds({ id, section }: GuideStep): number {
  return PAUSE_SECONDS[section === 'aftercare' || PULL_STEP_IDS.includes(id) ? 'long' : 'short'];
}

/** Returns the index of the first step of `section`. */
export function findSectionIndex(steps: readonly GuideStep[], section: GuideSection): number {
  return steps.findIndex((step) => step.section === section);
}

/** Returns the main action of a step. `finishRemoval` is still offered one swipe past the removal. */
export function getForwardAction(
  steps: readonly GuideStep[],
  stepIndex: number,
  isTickRemoved: boolean,
): ForwardAction {
  if (stepIndex === steps.length - 1) {
    return 'recordBite';
  }
  const aftercareIndex = findSectionIndex(steps, 'aftercare');
  const isEndOfRemoval =
    aftercareIndex > 0 && [aftercareIndex - 1, aftercareIndex].includes(stepIndex);
  return isEndOfRemoval && !isTickRemoved ? 'finishRemoval' : 'next';
}
