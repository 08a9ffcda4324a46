import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardSlotScene } from '@/components/illustrations/firstAid/CardScenes';
import { LoopPositionScene } from '@/components/illustrations/firstAid/LoopScenes';
import { TweezersPullScene } from '@/components/illustrations/firstAid/TweezersScenes';
import { TOOL_IDS, type ToolId } from '@/lib/domain/guides';

import { TopicCard } from './TopicCard';

const TOOL_ILLUSTRATIONS = {
  tweezers: TweezersPullScene,
  card: CardSlotScene,
  loop: LoopPositionScene,
};

interface ToolCardsProps {
  onSelect: (toolId: ToolId) => void;
}

export function ToolCards({ onSelect }: ToolCardsProps): ReactElement[] {
  const { t } = useTranslation();
  return TOOL_IDS.map((toolId) => (
    <TopicCard
      key={toolId}
      Illustration={TOOL_ILLUSTRATIONS[toolId]}
      title={t(`guides.titles.${toolId}`)}
      summary={t(`guides.summaries.${toolId}`)}
      onPress={() => onSelect(toolId)}
    />
  ));
}
