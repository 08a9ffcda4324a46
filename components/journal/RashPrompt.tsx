import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PromptCard } from './PromptCard';

interface RashPromptProps {
  biteId: string;
  subtitle: string;
}

/** Opens the first check-in of a rash record. */
export function RashPrompt({ biteId, subtitle }: RashPromptProps): ReactElement {
  const { t } = useTranslation();
  return (
    <PromptCard
      level="yellow"
      icon="edit"
      title={t('checkIn.describeRash.title')}
      subtitle={subtitle}
      onPress={() => router.navigate({ pathname: '/bite/[biteId]/check-in', params: { biteId } })}
    />
  );
}
