import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { Separator } from '@/components/ui/Separator';
import { ListSheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import type { GuideStep } from '@/lib/domain/guides';

import { StepListEntry } from './StepListEntry';

interface StepListSheetProps {
  isVisible: boolean;
  steps: GuideStep[];
  stepIndex: number;
  onSelectStep: (stepIndex: number) => void;
  onClose: () => void;
}

export function StepListSheet({
  isVisible,
  steps,
  stepIndex,
  onSelectStep,
  onClose,
}: StepListSheetProps): ReactElement {
  const { t } = useTranslation();
  const scrollRef = useRef<ScrollView>(null);

  function scrollToEntry({ nativeEvent }: LayoutChangeEvent): void {
    scrollRef.current?.scrollTo({ y: nativeEvent.layout.y, animated: false });
  }

  return (
    <ListSheet isVisible={isVisible} title={t('guides.allSteps')} onClose={onClose}>
      <ScrollView ref={scrollRef} contentContainerStyle={styles.list}>
        {steps.map((step, index) => (
          <View
            key={step.id}
            onLayout={index === stepIndex ? scrollToEntry : undefined}
            style={styles.entry}
          >
            {step.number === 1 ? (
              <Text
                role="heading"
                variant="overline"
                color="textSecondary"
                style={index > 0 && styles.laterSection}
              >
                {t(`guides.sections.${step.section}`)}
              </Text>
            ) : (
              <Separator />
            )}
            <StepListEntry
              step={step}
              isCurrent={index === stepIndex}
              onPress={() => onSelectStep(index)}
            />
          </View>
        ))}
      </ScrollView>
    </ListSheet>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md, padding: SPACING.lg, paddingTop: 0 },
  entry: { gap: SPACING.md },
  laterSection: { marginTop: SPACING.xl },
});
