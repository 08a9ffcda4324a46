import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { SCENE_HEIGHT, SCENE_WIDTH } from '@/components/illustrations/Scene';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import type { GuideStep } from '@/lib/domain/guides';
import type { GuideAnswers } from '@/lib/hooks/useGuideAnswers';
import { useIsShortWindow } from '@/lib/hooks/useIsShortWindow';

import { STEP_CONTENT } from './stepContent';
import { StepNotesCard } from './StepNotesCard';
import { StepPosition } from './StepPosition';
import { translateStep } from './translateStep';

const SCENE_ASPECT_RATIO = SCENE_WIDTH / SCENE_HEIGHT;
const MIN_ILLUSTRATION_HEIGHT = 120;
/** Per unit of font scale. A lower window cannot show the illustration and then the instruction. */
const MIN_ILLUSTRATION_FIRST_WINDOW_HEIGHT = 450;

interface StepPageProps {
  step: GuideStep;
  answers: GuideAnswers;
  width: number;
  isActive: boolean;
}

/** One step. The illustration takes the height that the text leaves, or follows a text that needs it all. */
export function StepPage({ step, answers, width, isActive }: StepPageProps): ReactElement {
  const { t } = useTranslation();
  const scrollRef = useRef<ScrollView>(null);
  const { height: windowHeight, fontScale } = useWindowDimensions();
  const isTextFirst = windowHeight / fontScale < MIN_ILLUSTRATION_FIRST_WINDOW_HEIGHT;
  const isCompact = useIsShortWindow() || isTextFirst;
  const fullHeight = Math.max(width - 2 * SPACING.lg, 0) / SCENE_ASPECT_RATIO;
  const { position, title, text } = translateStep(step, t);
  const { Illustration, Answer } = STEP_CONTENT[step.id];

  // A neighbouring page stays mounted, and would reopen at the offset where it was left.
  useEffect(() => {
    if (!isActive) {
      scrollRef.current?.scrollTo({ y: 0, animated: false });
    }
  }, [isActive]);

  const illustration = (
    <View
      style={[
        styles.illustrationArea,
        { minHeight: isTextFirst ? fullHeight : MIN_ILLUSTRATION_HEIGHT, maxHeight: fullHeight },
      ]}
    >
      <Card style={styles.illustration}>
        <Illustration
          description={t(`guides.steps.${step.id}.illustration`)}
          isAnimated={isActive}
        />
      </Card>
    </View>
  );

  return (
    <ScrollView
      ref={scrollRef}
      alwaysBounceVertical={false}
      contentContainerStyle={[styles.content, isCompact && styles.compactContent]}
    >
      {!isTextFirst && illustration}
      <View style={isCompact ? styles.compactTexts : styles.texts}>
        <StepPosition
          position={position}
          removedAt={step.id === 'inspect' ? answers.values.removedAt : undefined}
        />
        <Text role="heading" variant={isCompact ? 'heading' : 'title'}>
          {title}
        </Text>
        <Text variant={isCompact ? 'body' : 'lead'} style={isTextFirst && styles.denseText}>
          {text}
        </Text>
      </View>
      {Answer && <Answer answers={answers} />}
      <StepNotesCard step={step} answers={answers} isCompact={isCompact} />
      {isTextFirst && illustration}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
  },
  compactContent: { gap: SPACING.sm, paddingBottom: SPACING.sm },
  illustrationArea: { flexGrow: 1, alignItems: 'center' },
  // Absolute, so that the area sets the size of the illustration and not the reverse.
  illustration: { position: 'absolute', height: '100%', aspectRatio: SCENE_ASPECT_RATIO },
  texts: { gap: SPACING.sm, paddingTop: SPACING.sm },
  denseText: { lineHeight: 20 },
  compactTexts: { gap: SPACING.xs },
});
