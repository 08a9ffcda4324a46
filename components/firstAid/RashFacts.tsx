import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  FadingRashScene,
  UnseenTickScene,
} from '@/components/illustrations/firstAid/WarningSignScenes';
import { Card, CardBody } from '@/components/ui/Card';

import { BulletList } from './BulletList';
import { Columns } from './Columns';
import { ComparisonItem } from './ComparisonItem';

const ILLUSTRATED_FACTS = [
  { id: 'unseenTick', Illustration: UnseenTickScene },
  { id: 'fading', Illustration: FadingRashScene },
] as const;

export function RashFacts(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <CardBody>
        <Columns>
          {ILLUSTRATED_FACTS.map(({ id, Illustration }) => (
            <ComparisonItem
              key={id}
              title={t(`firstAid.rash.${id}.title`)}
              text={t(`firstAid.rash.${id}.text`)}
            >
              <Illustration description={t(`firstAid.rash.${id}.illustration`)} />
            </ComparisonItem>
          ))}
        </Columns>
      </CardBody>
      <CardBody>
        <BulletList items={t('firstAid.rash.notes', { returnObjects: true })} />
      </CardBody>
    </Card>
  );
}
