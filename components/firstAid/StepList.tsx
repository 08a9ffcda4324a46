import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Separator } from '@/components/ui/Separator';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import type { GuideStep } from '@/lib/domain/guides';

import { StepListEntry } from './StepListEntry';

interface StepListProps {
  steps: GuideStep[];
  stepIndex: number;
  onSelectStep: (stepIndex: number) => void;
  onClose: () => void;
}

export function StepList({ steps, stepIndex, onSelectStep, onClose }: StepListProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <View style={styles.header}>
        <Text role="heading" variant="title">
          {t('guides.allSteps')}
        </Text>
        <IconButton icon="close" fill="surfaceRaised" label={t('common.close')} onPress={onClose} />
      </View>
      {steps.map((step, index) => (
        <Fragment key={step.id}>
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
        </Fragment>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  laterSection: { marginTop: SPACING.xl },
});
