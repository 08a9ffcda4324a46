import type { ComponentType } from 'react';

import { BodyCheckScene } from '@/components/illustrations/body/BodyCheckScene';
import {
  DisinfectScene,
  DisposeScene,
  InspectTickScene,
  MarkSiteScene,
  NoteDateScene,
  WatchScene,
} from '@/components/illustrations/firstAid/AftercareScenes';
import {
  CardChooseScene,
  CardPositionScene,
  CardPushScene,
  CardSlotScene,
  CardSwitchScene,
} from '@/components/illustrations/firstAid/CardScenes';
import {
  LoopOpenScene,
  LoopPositionScene,
  LoopPullScene,
  LoopRetryScene,
  LoopTightenScene,
} from '@/components/illustrations/firstAid/LoopScenes';
import {
  TweezersChooseScene,
  TweezersGripScene,
  TweezersLoosenScene,
  TweezersPullScene,
  TweezersStretchScene,
} from '@/components/illustrations/firstAid/TweezersScenes';
import type { SceneProps } from '@/components/illustrations/Scene';
import type { GuideStepId } from '@/lib/domain/guides';
import type { guides } from '@/lib/i18n/en/guides';

import {
  FinalRemovalAnswer,
  RemovalAnswer,
  SitePhotoAnswer,
  TickIntactAnswer,
  type StepAnswerProps,
} from './StepAnswers';

export type StepLinkId = keyof typeof guides.links;

interface StepContent {
  Illustration: ComponentType<SceneProps>;
  cautionKey?: keyof typeof guides.cautions;
  tipKey?: keyof typeof guides.tips;
  linkIds?: StepLinkId[];
  Answer?: ComponentType<StepAnswerProps>;
}

export const STEP_CONTENT: Record<GuideStepId, StepContent> = {
  tweezersChoose: {
    Illustration: TweezersChooseScene,
    cautionKey: 'applyNothing',
    linkIds: ['noTool'],
  },
  tweezersStretch: { Illustration: TweezersStretchScene },
  tweezersGrip: { Illustration: TweezersGripScene, cautionKey: 'noSqueezing' },
  tweezersPull: { Illustration: TweezersPullScene, cautionKey: 'noJerking' },
  tweezersLoosen: {
    Illustration: TweezersLoosenScene,
    tipKey: 'severalTries',
    linkIds: ['stuck'],
    Answer: RemovalAnswer,
  },

  cardChoose: { Illustration: CardChooseScene, cautionKey: 'applyNothing' },
  cardPosition: { Illustration: CardPositionScene },
  cardSlot: { Illustration: CardSlotScene, cautionKey: 'noSqueezing' },
  cardPush: { Illustration: CardPushScene, cautionKey: 'noLevering' },
  cardSwitch: {
    Illustration: CardSwitchScene,
    linkIds: ['tweezers', 'noTool', 'stuck'],
    Answer: RemovalAnswer,
  },

  loopOpen: { Illustration: LoopOpenScene, cautionKey: 'applyNothing' },
  loopPosition: { Illustration: LoopPositionScene },
  loopTighten: { Illustration: LoopTightenScene, cautionKey: 'noSqueezing' },
  loopPull: { Illustration: LoopPullScene, cautionKey: 'noJerking' },
  loopRetry: {
    Illustration: LoopRetryScene,
    tipKey: 'severalTries',
    linkIds: ['stuck'],
    Answer: RemovalAnswer,
  },

  inspect: {
    Illustration: InspectTickScene,
    cautionKey: 'noDigging',
    linkIds: ['remnant'],
    Answer: TickIntactAnswer,
  },
  disinfect: { Illustration: DisinfectScene },
  dispose: { Illustration: DisposeScene, cautionKey: 'noBareFingers' },
  checkBody: { Illustration: BodyCheckScene, tipKey: 'repeatCheck' },
  markSite: { Illustration: MarkSiteScene, Answer: SitePhotoAnswer },
  watch: { Illustration: WatchScene, linkIds: ['doctor'] },
  noteDate: { Illustration: NoteDateScene, Answer: FinalRemovalAnswer },
};
