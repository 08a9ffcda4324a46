import { Stack } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BottomBar } from '@/components/ui/BottomBar';
import { IconButton } from '@/components/ui/IconButton';
import {
  findSectionIndex,
  getForwardAction,
  getGuideStep,
  listGuideSteps,
  type GuideId,
} from '@/lib/domain/guides';
import { useAnnouncement } from '@/lib/hooks/useAnnouncement';
import type { GuideAnswers } from '@/lib/hooks/useGuideAnswers';
import { useHandsFree } from '@/lib/hooks/useHandsFree';

import { GuideButtons } from './GuideButtons';
import { GuideProgress } from './GuideProgress';
import { HandsFreeBar } from './HandsFreeBar';
import { listSpokenSteps } from './listSpokenSteps';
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
  const { status, startReading, pauseReading, endReading } = useHandsFree(setStepIndex);
  const steps = listGuideSteps(guideId);
  const step = getGuideStep(steps, stepIndex);
  const title = t(`guides.titles.${step.section === 'aftercare' ? 'aftercare' : guideId}`);
  const forwardAction = getForwardAction(steps, stepIndex, 'removedAt' in answers.values);

  useAnnouncement(translateStep(step, t).announcement);

  function selectStep(selectedIndex: number): void {
    pauseReading();
    setStepIndex(selectedIndex);
    setIsListVisible(false);
  }

  function finishRemoval(): void {
    endReading();
    answers.confirmRemoval();
    setStepIndex(findSectionIndex(steps, 'aftercare'));
  }

  function readFromStep(startIndex: number): void {
    startReading(listSpokenSteps(steps, startIndex, t));
  }

  function openList(): void {
    pauseReading();
    setIsListVisible(true);
  }

  function renderHeaderButtons(): ReactElement {
    return (
      <View style={styles.headerButtons}>
        {status ? (
          <IconButton
            icon="speakerFilled"
            fill="accentSoft"
            label={t('guides.handsFree.turnOff')}
            onPress={endReading}
          />
        ) : (
          <IconButton
            icon="speaker"
            label={t('guides.handsFree.turnOn')}
            onPress={() => readFromStep(stepIndex)}
          />
        )}
        <IconButton icon="list" label={t('guides.allSteps')} onPress={openList} />
      </View>
    );
  }

  const forwardHandlers = {
    next: () => selectStep(stepIndex + 1),
    finishRemoval,
    recordBite: answers.openBiteForm,
  };

  return (
    <View style={styles.screen}>
      <Stack.Screen options={{ title, headerRight: renderHeaderButtons }} />
      <GuideProgress step={step} />
      <StepPager
        steps={steps}
        stepIndex={stepIndex}
        answers={answers}
        onSwipeStart={pauseReading}
        onSwipe={selectStep}
      />
      <BottomBar>
        {status && (
          <HandsFreeBar
            status={status}
            step={step}
            onPause={pauseReading}
            onResume={() => readFromStep(stepIndex)}
            onRepeat={() => readFromStep(findSectionIndex(steps, step.section))}
          />
        )}
        <GuideButtons
          forwardAction={forwardAction}
          isBackDisabled={stepIndex === 0}
          onBack={() => selectStep(stepIndex - 1)}
          onForward={forwardHandlers[forwardAction]}
        />
      </BottomBar>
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
  headerButtons: { flexDirection: 'row' },
});
