import type { Href } from 'expo-router';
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

interface HelpLink {
  labelKey: keyof typeof guides.links;
  href: Href;
}

interface StepContent {
  Illustration: ComponentType<SceneProps>;
  cautionKey?: keyof typeof guides.cautions;
  tipKey?: keyof typeof guides.tips;
  helpLink?: HelpLink;
}

const STUCK_LINK: HelpLink = { labelKey: 'stuck', href: '/help/stuck' };
const REMNANT_LINK: HelpLink = { labelKey: 'remnant', href: '/help/remnant' };
const DOCTOR_LINK: HelpLink = { labelKey: 'doctor', href: '/help/doctor' };

export const STEP_CONTENT: Record<GuideStepId, StepContent> = {
  tweezersChoose: { Illustration: TweezersChooseScene, cautionKey: 'applyNothing' },
  tweezersStretch: { Illustration: TweezersStretchScene },
  tweezersGrip: { Illustration: TweezersGripScene, cautionKey: 'noSqueezing' },
  tweezersPull: { Illustration: TweezersPullScene, cautionKey: 'noJerking' },
  tweezersLoosen: {
    Illustration: TweezersLoosenScene,
    tipKey: 'severalTries',
    helpLink: STUCK_LINK,
  },

  cardChoose: { Illustration: CardChooseScene, cautionKey: 'applyNothing' },
  cardPosition: { Illustration: CardPositionScene },
  cardSlot: { Illustration: CardSlotScene, cautionKey: 'noSqueezing' },
  cardPush: { Illustration: CardPushScene, cautionKey: 'noLevering' },
  cardSwitch: { Illustration: CardSwitchScene, tipKey: 'severalTries', helpLink: STUCK_LINK },

  loopOpen: { Illustration: LoopOpenScene, cautionKey: 'applyNothing' },
  loopPosition: { Illustration: LoopPositionScene },
  loopTighten: { Illustration: LoopTightenScene, cautionKey: 'noSqueezing' },
  loopPull: { Illustration: LoopPullScene, cautionKey: 'noJerking' },
  loopRetry: { Illustration: LoopRetryScene, tipKey: 'severalTries', helpLink: STUCK_LINK },

  inspect: { Illustration: InspectTickScene, cautionKey: 'noDigging', helpLink: REMNANT_LINK },
  disinfect: { Illustration: DisinfectScene },
  dispose: { Illustration: DisposeScene, cautionKey: 'noBareFingers' },
  checkBody: { Illustration: BodyCheckScene, tipKey: 'repeatCheck' },
  markSite: { Illustration: MarkSiteScene },
  noteDate: { Illustration: NoteDateScene },
  watch: { Illustration: WatchScene, helpLink: DOCTOR_LINK },
};
