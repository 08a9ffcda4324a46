import { Redirect, router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { Guide } from '@/components/firstAid/Guide';
import { parseGuideId, resolveRemovalMethod } from '@/lib/domain/guides';

export default function GuideScreen(): ReactElement {
  const params = useLocalSearchParams<{ guideId: string; removalMethod?: string }>();
  const guideId = parseGuideId(params.guideId);
  if (guideId === null) {
    return <Redirect href="/first-aid" />;
  }

  const removalMethod = resolveRemovalMethod(guideId, params.removalMethod);
  return (
    <Guide
      key={guideId}
      guideId={guideId}
      onRecordBite={() => router.replace({ pathname: '/bite/new', params: { removalMethod } })}
    />
  );
}
