import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { Guide } from '@/components/firstAid/Guide';
import { parseGuideId } from '@/lib/domain/guides';

function openFirstAid(): void {
  router.dismissTo('/first-aid');
}

/** `Redirect` would replace this screen with a second tab bar. */
function FirstAidRedirect(): null {
  useFocusEffect(openFirstAid);
  return null;
}

export default function GuideScreen(): ReactElement {
  const guideId = parseGuideId(useLocalSearchParams<{ guideId: string }>().guideId);
  return guideId === null ? <FirstAidRedirect /> : <Guide guideId={guideId} />;
}
