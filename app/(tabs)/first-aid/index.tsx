import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MethodCard } from '@/components/firstAid/MethodCard';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { TabScreen } from '@/components/ui/TabScreen';
import { TOOL_IDS } from '@/lib/domain/guides';

const TOPICS = [
  { icon: 'hand', titleKey: 'firstAid.noTool.title', href: '/help/no-tool' },
  { icon: 'bandage', titleKey: 'firstAid.aftercare', href: '/guide/aftercare' },
  { icon: 'phone', titleKey: 'firstAid.doctor.title', href: '/help/doctor' },
  { icon: 'help', titleKey: 'firstAid.remnant.title', href: '/help/remnant' },
  { icon: 'prohibited', titleKey: 'firstAid.mistakes.title', href: '/help/mistakes' },
] as const;

export default function FirstAidScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <TabScreen title={t('common.tabs.firstAid')} subtitle={t('firstAid.subtitle')}>
      {TOOL_IDS.map((toolId) => (
        <MethodCard key={toolId} toolId={toolId} />
      ))}
      <Card>
        {TOPICS.map(({ icon, titleKey, href }) => (
          <ListRow
            key={href}
            icon={icon}
            title={t(titleKey)}
            onPress={() => router.navigate(href)}
          />
        ))}
      </Card>
      <Card>
        <ListRow
          icon="sources"
          title={t('firstAid.sources.title')}
          subtitle={t('firstAid.disclaimer')}
          onPress={() => router.navigate('/help/sources')}
        />
      </Card>
    </TabScreen>
  );
}
