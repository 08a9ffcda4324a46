import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  BiteReactionScene,
  ExpandingRashScene,
} from '@/components/illustrations/firstAid/RashScenes';
import { Card, CardBody } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Pill';

import { Columns } from './Columns';
import { ComparisonItem } from './ComparisonItem';

const SKIN_TONES = ['light', 'dark'] as const;

const RASH_TYPES = [
  { id: 'reaction', Illustration: BiteReactionScene, tone: 'neutral', icon: 'eye' },
  { id: 'expanding', Illustration: ExpandingRashScene, tone: 'red', icon: 'warningFilled' },
] as const;

/** An ordinary bite reaction beside an expanding rash, each on light and on dark skin. */
export function RashComparison(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <CardBody>
        <Columns>
          {RASH_TYPES.map(({ id, Illustration, tone, icon }) => (
            <ComparisonItem
              key={id}
              title={t(`firstAid.rash.${id}.title`)}
              text={t(`firstAid.rash.${id}.text`)}
              pill={<Pill tone={tone} icon={icon} label={t(`firstAid.rash.${id}.advice`)} />}
            >
              {SKIN_TONES.map((skinTone) => (
                <Illustration
                  key={skinTone}
                  skinTone={skinTone}
                  description={t(`firstAid.rash.${id}.illustration.${skinTone}`)}
                />
              ))}
            </ComparisonItem>
          ))}
        </Columns>
      </CardBody>
    </Card>
  );
}
