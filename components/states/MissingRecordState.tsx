import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MissingRecordScene } from '@/components/illustrations/states/MissingRecordScene';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useOpenTab } from '@/lib/hooks/useOpenTab';

interface MissingRecordStateProps {
  cause?: 'missingRecord' | 'unknownLink';
}

export function MissingRecordState({
  cause = 'missingRecord',
}: MissingRecordStateProps): ReactElement {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  return (
    <EmptyState
      illustration={<MissingRecordScene />}
      title={t(`states.${cause}.title`)}
      message={t(`states.${cause}.message`)}
    >
      <Button label={t('states.missingRecord.action')} onPress={() => openTab('/')} />
    </EmptyState>
  );
}
