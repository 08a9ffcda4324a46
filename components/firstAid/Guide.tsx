import { useKeepAwake } from 'expo-keep-awake';
import { Stack } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { getGuideStep, listGuideSteps, type GuideId } from '@/lib/domain/guides';

import { GuideButtons } from './GuideButtons';
import { GuideProgress } from './GuideProgress';
import { StepListSheet } from './StepListSheet';
import { StepPager } from './StepPager';
import { translateStep } from './translateStep';

interface GuideProps {
  guideId: GuideId;
  onRecordBite: () => void;
}

export function Guide({ guideId, onRecordBite }: GuideProps): ReactElement {
  const { t } = useTranslation();
  const [stepIndex, setStepIndex] = useState(0);
  const [isListVisible, setIsListVisible] = useState(false);
  const steps = listGuideSteps(guideId);

  // Without this option, releasing the lock after Android destroys the activity is an unhandled rejection.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  function selectStep(selectedIndex: number): void {
    setStepIndex(selectedIndex);
    setIsListVisible(false);
    const { announcement } = translateStep(getGuideStep(steps, selectedIndex), t);
    AccessibilityInfo.announceForAccessibility(announcement);
  }

  function renderListButton(): ReactElement {
    return (
      <IconButton icon="list" label={t('guides.allSteps')} onPress={() => setIsListVisible(true)} />
    );
  }

  return (
    <View style={styles.screen}>
      <Stack.Screen
        options={{ title: t(`guides.titles.${guideId}`), headerRight: renderListButton }}
      />
      <GuideProgress steps={steps} stepIndex={stepIndex} />
      <StepPager steps={steps} stepIndex={stepIndex} onSwipe={selectStep} />
      <GuideButtons
        step={getGuideStep(steps, stepIndex)}
        stepIndex={stepIndex}
        onSelectStep={selectStep}
        onRecordBite={onRecordBite}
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
