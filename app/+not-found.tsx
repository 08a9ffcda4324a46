import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MissingRecordState } from '@/components/states/MissingRecordState';
import { Screen } from '@/components/ui/Screen';

export default function UnknownLinkScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.appName')}>
      <MissingRecordState cause="unknownLink" />
    </Screen>
  );
}
