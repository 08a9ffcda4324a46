import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TabScreen } from '@/components/ui/TabScreen';

export default function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return <TabScreen title={t('common.tabs.settings')} />;
}
