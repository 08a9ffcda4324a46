import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';

import type { GuideId } from '@/lib/domain/guides';
import { useGuideAnswers } from '@/lib/hooks/useGuideAnswers';

import { GuideCloseGuard } from './GuideCloseGuard';
import { GuideSteps } from './GuideSteps';

interface GuideProps {
  guideId: GuideId;
}

/** A new `guideId` starts at its first step and keeps the answers. */
export function Guide({ guideId }: GuideProps): ReactElement {
  const answers = useGuideAnswers(guideId);

  // Without this option, releasing the lock after Android destroys the activity is an unhandled rejection.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  return (
    <>
      <GuideSteps key={guideId} guideId={guideId} answers={answers} />
      <GuideCloseGuard answers={answers} />
    </>
  );
}
