import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TabScreen } from '@/components/ui/TabScreen';

export default function ToolsScreen(): ReactElement {
  const { t } = useTranslation();
  return <TabScreen title={t('common.tabs.tools')} />;
}
