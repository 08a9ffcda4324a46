import { useEffect, useRef, type ReactElement } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';

import { clamp } from '@/lib/domain/clamp';
import type { GuideStep } from '@/lib/domain/guides';
import { playLightHaptic } from '@/lib/haptics';
import type { GuideAnswers } from '@/lib/hooks/useGuideAnswers';
import { useLayoutSize } from '@/lib/hooks/useLayoutSize';

import { StepPage } from './StepPage';

interface StepPagerProps {
  steps: GuideStep[];
  stepIndex: number;
  answers: GuideAnswers;
  onSwipeStart: () => void;
  onSwipe: (stepIndex: number) => void;
}

/** Horizontal pages that follow `stepIndex`. Only that page and its neighbours are mounted. */
export function StepPager({
  steps,
  stepIndex,
  answers,
  onSwipeStart,
  onSwipe,
}: StepPagerProps): ReactElement {
  const { width, height, onLayout } = useLayoutSize();
  const scrollRef = useRef<ScrollView>(null);
  // The page nearest to the scroll offset. It lags behind `stepIndex` during `scrollTo`.
  const nearestIndexRef = useRef(stepIndex);

  useEffect(() => {
    if (stepIndex !== nearestIndexRef.current) {
      // An animated scroll that a second press interrupts can end between two pages.
      scrollRef.current?.scrollTo({ x: stepIndex * width, animated: false });
    }
  }, [stepIndex, width]);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    if (width === 0) {
      return;
    }
    const pageOffset = nativeEvent.contentOffset.x / width;
    const nearestIndex = clamp(Math.round(pageOffset), 0, steps.length - 1);
    if (nearestIndex === nearestIndexRef.current) {
      return;
    }
    nearestIndexRef.current = nearestIndex;
    if (nearestIndex !== stepIndex) {
      playLightHaptic();
      onSwipe(nearestIndex);
    }
  }

  function alignCurrentPage(): void {
    scrollRef.current?.scrollTo({ x: stepIndex * width, animated: false });
  }

  return (
    <ScrollView
      ref={scrollRef}
      testID="step-pager"
      horizontal
      pagingEnabled
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={16}
      onLayout={onLayout}
      onScrollBeginDrag={onSwipeStart}
      onScroll={handleScroll}
      onContentSizeChange={alignCurrentPage}
      style={styles.pager}
    >
      {steps.map((step, index) => (
        <View key={step.id} aria-hidden={index !== stepIndex} style={{ width, height }}>
          {Math.abs(index - stepIndex) <= 1 && (
            <StepPage step={step} answers={answers} width={width} isActive={index === stepIndex} />
          )}
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1 },
});
