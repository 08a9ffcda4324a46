import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LocationScene } from '@/components/illustrations/states/LocationScene';
import { BenefitList } from '@/components/ui/BenefitList';
import { EmptyState } from '@/components/ui/EmptyState';

/** The explanation that precedes the location permission prompt. */
export function RiskIntro(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration={<LocationScene />}
      title={t('risk.intro.title')}
      message={t('risk.intro.message')}
    >
      <BenefitList
        benefits={[
          { icon: 'lock', text: t('risk.intro.private') },
          { icon: 'locate', text: t('risk.intro.once') },
          { icon: 'offline', text: t('risk.intro.offline') },
        ]}
      />
    </EmptyState>
  );
}
