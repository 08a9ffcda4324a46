import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { getRemovalValues } from '@/lib/domain/biteFormValues';
import type { RemovalMethod } from '@/lib/domain/entities';
import { useDependencies } from '@/lib/hooks/useDependencies';
import { useDraftStore, useDraftValues } from '@/lib/hooks/useDrafts';

interface AftercareButtonProps {
  removalMethod: RemovalMethod;
  /** Names the method where a page shows several of these buttons. */
  label?: string;
}

/** States a removal on a help page, and continues with the aftercare. */
export function AftercareButton({ removalMethod, label }: AftercareButtonProps): ReactElement {
  const { t } = useTranslation();
  const { getCurrentTime } = useDependencies();
  const { shareValues } = useDraftStore();
  const draftValues = useDraftValues();

  function openAftercare(): void {
    const draftId = shareValues({
      ...draftValues,
      ...getRemovalValues(getCurrentTime(), removalMethod),
    });
    // Returns to the guide that opened this page. Without one, the aftercare replaces the page.
    router.dismissTo({ pathname: '/guide/[guideId]', params: { guideId: 'aftercare', draftId } });
  }

  return <Button label={label ?? t('guides.finishRemoval')} onPress={openAftercare} />;
}
