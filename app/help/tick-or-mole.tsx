import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SizeCard } from '@/components/analysis/SizeCard';
import { CallButton } from '@/components/firstAid/CallButton';
import { LookalikeComparison } from '@/components/firstAid/LookalikeComparison';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useOpenTab } from '@/lib/hooks/useOpenTab';

const TOOLS = [
  { id: 'camera', icon: 'camera', href: '/camera' },
  { id: 'analyse', icon: 'scan', href: '/analyse' },
] as const;

export default function TickOrMoleScreen(): ReactElement {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  return (
    <Screen
      title={t('firstAid.tickOrMole.title')}
      footer={
        <Button label={t('firstAid.tickOrMole.remove')} onPress={() => openTab('/first-aid')} />
      }
    >
      <Text>{t('firstAid.tickOrMole.introduction')}</Text>
      <LookalikeComparison />
      <Notice
        tone="accent"
        icon="doctor"
        title={t('firstAid.tickOrMole.unsure.title')}
        message={t('firstAid.tickOrMole.unsure.text')}
      >
        <CallButton service="outOfHours" variant="surface" />
      </Notice>
      <Card>
        {TOOLS.map(({ id, icon, href }) => (
          <ListRow
            key={id}
            icon={icon}
            title={t(`tools.${id}.title`)}
            subtitle={t(`firstAid.tickOrMole.toolHints.${id}`)}
            onPress={() => router.navigate(href)}
          />
        ))}
      </Card>
      <SizeCard />
    </Screen>
  );
}
