import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { useSheet } from '@/components/ui/useSheet';

import { ToolSheet } from './ToolSheet';

interface FirstAidRowProps {
  getDraftId: () => string;
}

export function FirstAidRow({ getDraftId }: FirstAidRowProps): ReactElement {
  const { t } = useTranslation();
  const toolSheet = useSheet();
  return (
    <>
      <ListRow
        icon="firstAid"
        title={t('states.openFirstAid')}
        subtitle={t('analysis.nextSteps.firstAidHint')}
        onPress={toolSheet.openSheet}
      />
      <ToolSheet sheet={toolSheet} getDraftId={getDraftId} />
    </>
  );
}
