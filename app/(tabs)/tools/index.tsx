import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AnalyseScene } from '@/components/illustrations/states/AnalyseScene';
import { CameraScene } from '@/components/illustrations/states/CameraScene';
import { LocationScene } from '@/components/illustrations/states/LocationScene';
import { ToolCard } from '@/components/tools/ToolCard';
import { Notice } from '@/components/ui/Notice';
import { TabScreen } from '@/components/ui/TabScreen';

const TOOLS = [
  { id: 'risk', href: '/risk', Illustration: LocationScene },
  { id: 'camera', href: '/camera', Illustration: CameraScene },
  { id: 'analyse', href: '/analyse', Illustration: AnalyseScene },
] as const;

export default function ToolsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <TabScreen title={t('common.tabs.tools')} subtitle={t('tools.subtitle')}>
      {TOOLS.map(({ id, href, Illustration }) => (
        <ToolCard
          key={id}
          title={t(`tools.${id}.title`)}
          summary={t(`tools.${id}.summary`)}
          actionLabel={t(`tools.${id}.action`)}
          illustration={<Illustration />}
          onPress={() => router.navigate(href)}
        />
      ))}
      <Notice icon="lock" title={t('tools.privacy.title')} message={t('tools.privacy.message')} />
    </TabScreen>
  );
}
