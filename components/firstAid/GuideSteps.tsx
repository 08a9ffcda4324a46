import { Stack } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import {
  findAftercareIndex,
  getForwardAction,
  getGuideStep,
  listGuideSteps,
  type GuideId,
} from '@/lib/domain/guides';
import { useAnnouncement } from '@/lib/hooks/useAnnouncement';
import type { GuideAnswers } from '@/lib/hooks/useGuideAnswers';

import { GuideButtons } from './GuideButtons';
import { GuideProgress } from './GuideProgress';
import { StepListSheet } from './StepListSheet';
import { StepPager } from './StepPager';
import { translateStep } from './translateStep';

interface GuideStepsProps {
  guideId: GuideId;
  answers: GuideAnswers;
}

export function GuideSteps({ guideId, answers }: GuideStepsProps): ReactElement {
  const { t } = useTranslation();
  const [stepIndex, setStepIndex] = useState(0);
  const [isListVisible, setIsListVisible] = useState(false);
  const steps = listGuideSteps(guideId);
  const step = getGuideStep(steps, stepIndex);
  const forwardAction = getForwardAction(steps, stepIndex, 'removedAt' in answers.values);

  useAnnouncement(translateStep(step, t).announcement);

  function selectStep(selectedIndex: number): void {
    setStepIndex(selectedIndex);
    setIsListVisible(false);
  }

  function finishRemoval(): void {
    answers.confirmRemoval();
    setStepIndex(findAftercareIndex(steps));
  }

  function renderListButton(): ReactElement {
    return (
      <IconButton icon="list" label={t('guides.allSteps')} onPress={() => setIsListVisible(true)} />
    );
  }

  const forwardHandlers = {
    next: () => selectStep(stepIndex + 1),
    finishRemoval,
    recordBite: answers.openBiteForm,
  };

  return (
    <View style={styles.screen}>
      <Stack.Screen
        options={{ title: t(`guides.titles.${guideId}`), headerRight: renderListButton }}
      />
      <GuideProgress step={step} />
      <StepPager steps={steps} stepIndex={stepIndex} answers={answers} onSwipe={selectStep} />
      <GuideButtons
        forwardAction={forwardAction}
        isBackDisabled={stepIndex === 0}
        onBack={() => selectStep(stepIndex - 1)}
        onForward={forwardHandlers[forwardAction]}
      />
      <StepListSheet
        isVisible={isListVisible}
        steps={steps}
        stepIndex={stepIndex}
        onSelectStep={selectStep}
        onClose={() => setIsListVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
