import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';

interface AftercareButtonProps {
  removalMethod: 'fingers' | 'pliers' | 'hook';
}

/** Continues with the aftercare from a removal method that has no guide. */
export function AftercareButton({ removalMethod }: AftercareButtonProps): ReactElement {
  const { t } = useTranslation();

  function openAftercare(): void {
    router.navigate({
      pathname: '/guide/[guideId]',
      params: { guideId: 'aftercare', removalMethod },
    });
  }

  return <Button label={t('guides.finishRemoval')} onPress={openAftercare} />;
}
