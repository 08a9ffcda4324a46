import { useRef, useState, type ReactElement } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';

import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { SPACING } from '@/constants/layout';
import { useHasLargeText } from '@/lib/hooks/useHasLargeText';

import { Explanation, type ExplanationProps } from './Explanation';
import { TopicCard, type Topic } from './TopicCard';

interface ExpandableTopic extends Topic, Omit<ExplanationProps, 'title'> {
  /** Describes `Illustration` to screen readers. */
  description: string;
}

interface TopicListScreenProps {
  title: string;
  topics: ExpandableTopic[];
}

/** Lists each topic with its short answer. One at a time expands to its drawing and full text. */
export function TopicListScreen({ title, topics }: TopicListScreenProps): ReactElement {
  const [expandedIndex, setExpandedIndex] = useState<number | null>(null);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const isMotionReduced = useReducedMotion();
  const isTextFirst = useHasLargeText();

  function scrollToTopic({ nativeEvent }: LayoutChangeEvent): void {
    scrollRef.current?.scrollTo({
      y: nativeEvent.layout.y - SPACING.sm,
      animated: !isMotionReduced,
    });
  }

  return (
    <Screen title={title} scrollRef={scrollRef}>
      {topics.map(({ description, text, caution, action, ...topic }, index) => {
        const isExpanded = index === expandedIndex;
        const illustration = isExpanded && <topic.Illustration description={description} />;
        return (
          <View key={topic.title} onLayout={(event) => isExpanded && scrollToTopic(event)}>
            <Card>
              <TopicCard
                {...topic}
                isExpanded={isExpanded}
                onPress={() => setExpandedIndex(isExpanded ? null : index)}
              />
              {!isTextFirst && illustration}
              {isExpanded && <Explanation text={text} caution={caution} action={action} />}
              {isTextFirst && illustration}
            </Card>
          </View>
        );
      })}
    </Screen>
  );
}
