import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SCENE_HEIGHT, SCENE_WIDTH } from '@/components/illustrations/Scene';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import type { GuideStep } from '@/lib/domain/guides';

import { STEP_CONTENT } from './stepContent';
import { StepNotesCard } from './StepNotesCard';
import { translateStep } from './translateStep';

const COMPACT_PAGE_HEIGHT = 520;
const RESERVED_TEXT_HEIGHTS = { compact: 210, regular: 290 };
const MIN_ILLUSTRATION_HEIGHT = 150;

interface StepPageProps {
  step: GuideStep;
  height: number;
  isActive: boolean;
}

/** One step. The illustration has the same size in every step, and a long text scrolls. */
export function StepPage({ step, height, isActive }: StepPageProps): ReactElement {
  const { t } = useTranslation();
  const { position, title, text } = translateStep(step, t);
  const { Illustration } = STEP_CONTENT[step.id];
  const isCompact = height < COMPACT_PAGE_HEIGHT;
  const textHeight = RESERVED_TEXT_HEIGHTS[isCompact ? 'compact' : 'regular'];
  const maxIllustrationHeight = Math.max(height - textHeight, MIN_ILLUSTRATION_HEIGHT);
  const maxIllustrationWidth = Math.floor((maxIllustrationHeight * SCENE_WIDTH) / SCENE_HEIGHT);

  return (
    <ScrollView contentContainerStyle={styles.content} alwaysBounceVertical={false}>
      <Card style={[styles.illustration, { maxWidth: maxIllustrationWidth }]}>
        <Illustration
          description={t(`guides.steps.${step.id}.illustration`)}
          isAnimated={isActive}
        />
      </Card>
      <View style={isCompact ? styles.compactTexts : styles.texts}>
        <Text variant="overline" color="accent">
          {position}
        </Text>
        <Text role="heading" variant={isCompact ? 'heading' : 'title'}>
          {title}
        </Text>
        <Text variant={isCompact ? 'body' : 'lead'}>{text}</Text>
        <StepNotesCard step={step} isCompact={isCompact} />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg },
  illustration: { alignSelf: 'center', width: '100%' },
  texts: { gap: SPACING.md, paddingTop: SPACING.xl, paddingBottom: SPACING.md },
  compactTexts: { gap: SPACING.xs, paddingTop: SPACING.md, paddingBottom: SPACING.sm },
});
