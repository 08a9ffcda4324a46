import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AftercareButton } from '@/components/firstAid/AftercareButton';
import { CallButton } from '@/components/firstAid/CallButton';
import { TopicListScreen } from '@/components/firstAid/TopicListScreen';
import { ChildScene } from '@/components/illustrations/firstAid/ChildScene';
import {
  EyeAndEarScene,
  HairScene,
  OutOfReachScene,
} from '@/components/illustrations/firstAid/DifficultSiteScenes';
import { HookScene, PliersScene } from '@/components/illustrations/firstAid/OtherToolScenes';
import { Button } from '@/components/ui/Button';

export default function DifficultSpotScreen(): ReactElement {
  const { t } = useTranslation();
  const messages = t('firstAid.difficultSpot.topics', { returnObjects: true });
  const callButton = <CallButton service="outOfHours" variant="secondary" />;
  return (
    <TopicListScreen
      title={t('firstAid.difficultSpot.title')}
      topics={[
        { ...messages.eyeOrEar, Illustration: EyeAndEarScene, action: callButton },
        { ...messages.hair, Illustration: HairScene },
        { ...messages.outOfReach, Illustration: OutOfReachScene, action: callButton },
        { ...messages.child, Illustration: ChildScene },
        {
          ...messages.pliers,
          Illustration: PliersScene,
          caution: t('guides.cautions.noSqueezing'),
          action: (
            <>
              <AftercareButton removalMethod="pliers" />
              <Button
                isCompact
                variant="secondary"
                label={t('guides.links.tweezers')}
                onPress={() => router.replace('/guide/tweezers')}
              />
            </>
          ),
        },
        {
          ...messages.hook,
          Illustration: HookScene,
          action: <AftercareButton removalMethod="hook" />,
        },
      ]}
    />
  );
}
