import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { useOpenTab } from '@/lib/hooks/useOpenTab';

interface CompletionScreenProps {
  title: string;
  children: ReactNode;
}

/** Ends a task that changed the whole journal, and leads to the result. */
export function CompletionScreen({ title, children }: CompletionScreenProps): ReactElement {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  return (
    <Screen
      title={title}
      footer={<Button label={t('states.missingRecord.action')} onPress={() => openTab('/')} />}
    >
      {children}
    </Screen>
  );
}
