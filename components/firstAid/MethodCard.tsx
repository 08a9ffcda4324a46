import { router } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CardSlotScene } from '@/components/illustrations/firstAid/CardScenes';
import { LoopPositionScene } from '@/components/illustrations/firstAid/LoopScenes';
import { TweezersPullScene } from '@/components/illustrations/firstAid/TweezersScenes';
import type { SceneProps } from '@/components/illustrations/Scene';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Thumbnail } from '@/components/ui/Thumbnail';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING } from '@/constants/layout';
import { REMOVAL_STEP_IDS, type ToolId } from '@/lib/domain/guides';
import { useHasLargeText } from '@/lib/hooks/useHasLargeText';
import { createThemedStyles } from '@/lib/hooks/useTheme';

const ILLUSTRATIONS: Record<ToolId, ComponentType<SceneProps>> = {
  tweezers: TweezersPullScene,
  card: CardSlotScene,
  loop: LoopPositionScene,
};

interface MethodCardProps {
  toolId: ToolId;
}

export function MethodCard({ toolId }: MethodCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isRow = !useHasLargeText();
  const Illustration = ILLUSTRATIONS[toolId];
  const title = t(`guides.titles.${toolId}`);
  const summary = t(`guides.summaries.${toolId}`);
  const stepCount = t('guides.stepCount', { stepCount: REMOVAL_STEP_IDS[toolId].length });

  function openGuide(): void {
    router.navigate({ pathname: '/guide/[guideId]', params: { guideId: toolId } });
  }

  return (
    <Touchable
      aria-label={`${title}, ${summary}, ${stepCount}`}
      onPress={openGuide}
      style={[styles.card, isRow && styles.rowCard]}
    >
      <Thumbnail style={isRow && styles.rowIllustration}>
        <Illustration />
      </Thumbnail>
      <View style={isRow ? styles.rowTexts : styles.stackedTexts}>
        <Text variant="heading">{title}</Text>
        <View style={styles.summary}>
          <Text variant="secondary" color="textSecondary">
            {summary}
          </Text>
          <Icon name="chevronRight" size={16} color="textSecondary" />
        </View>
        <Text variant="label" color="accent">
          {stepCount}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    padding: SPACING.xs,
    borderRadius: RADIUS.card,
    borderCurve: 'continuous',
    backgroundColor: colors.surface,
  },
  rowCard: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  rowIllustration: { width: '42%' },
  rowTexts: { flex: 1, gap: 2, paddingVertical: SPACING.sm, paddingRight: SPACING.md },
  stackedTexts: { padding: SPACING.md },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
}));
