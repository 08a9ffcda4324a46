import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  MagnifiedMoleScene,
  MagnifiedScabScene,
  MagnifiedSplinterScene,
  MagnifiedTickScene,
} from '@/components/illustrations/firstAid/LookalikeScenes';
import { Card, CardBody } from '@/components/ui/Card';

import { Columns } from './Columns';
import { ComparisonItem } from './ComparisonItem';

const ILLUSTRATIONS = {
  tick: MagnifiedTickScene,
  mole: MagnifiedMoleScene,
  scab: MagnifiedScabScene,
  splinter: MagnifiedSplinterScene,
};

/** A tick and three things that resemble one, each under a magnifier. */
export function LookalikeComparison(): ReactElement {
  return (
    <Card>
      <CardBody>
        <Columns>
          <MagnifiedItem id="tick" />
          <MagnifiedItem id="mole" />
        </Columns>
        <Columns>
          <MagnifiedItem id="scab" />
          <MagnifiedItem id="splinter" />
        </Columns>
      </CardBody>
    </Card>
  );
}

function MagnifiedItem({ id }: { id: keyof typeof ILLUSTRATIONS }): ReactElement {
  const { t } = useTranslation();
  const Illustration = ILLUSTRATIONS[id];
  return (
    <ComparisonItem
      title={t(`firstAid.tickOrMole.${id}.title`)}
      text={t(`firstAid.tickOrMole.${id}.text`)}
    >
      <Illustration description={t(`firstAid.tickOrMole.${id}.illustration`)} />
    </ComparisonItem>
  );
}
