import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TickOrMoleScene } from '@/components/illustrations/firstAid/LookalikeScenes';
import { FingernailScene } from '@/components/illustrations/firstAid/NoToolScenes';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';

import { Columns } from './Columns';
import { ToolCards } from './ToolCards';
import { TopicTile } from './TopicTile';

const HELP_PAGES = [
  { id: 'difficultSpot', icon: 'body', href: '/help/difficult-spot' },
  { id: 'stuck', icon: 'help', href: '/help/stuck' },
  { id: 'mistakes', icon: 'prohibited', href: '/help/mistakes' },
] as const;

export function RemovalTopics(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <ToolCards
        onSelect={(guideId) =>
          router.navigate({ pathname: '/guide/[guideId]', params: { guideId } })
        }
      />
      <Columns>
        <TopicTile
          Illustration={FingernailScene}
          title={t('firstAid.noTool.title')}
          summary={t('firstAid.noTool.summary')}
          onPress={() => router.navigate('/help/no-tool')}
        />
        <TopicTile
          Illustration={TickOrMoleScene}
          title={t('firstAid.tickOrMole.title')}
          summary={t('firstAid.tickOrMole.summary')}
          onPress={() => router.navigate('/help/tick-or-mole')}
        />
      </Columns>
      <Card>
        {HELP_PAGES.map(({ id, icon, href }) => (
          <ListRow
            key={id}
            icon={icon}
            title={t(`firstAid.${id}.title`)}
            subtitle={t(`firstAid.${id}.summary`)}
            onPress={() => router.navigate(href)}
          />
        ))}
      </Card>
    </>
  );
}
