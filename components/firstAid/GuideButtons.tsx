import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BottomBar } from '@/components/ui/BottomBar';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { BUTTON_HEIGHT, SPACING } from '@/constants/layout';
import { getForwardAction, type GuideStep } from '@/lib/domain/guides';
import { useHasLargeText } from '@/lib/hooks/useHasLargeText';

interface GuideButtonsProps {
  step: GuideStep;
  stepIndex: number;
  onSelectStep: (stepIndex: number) => void;
  onRecordBite: () => void;
}

export function GuideButtons({
  step,
  stepIndex,
  onSelectStep,
  onRecordBite,
}: GuideButtonsProps): ReactElement {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const forwardAction = getForwardAction(step);
  const backProps = {
    label: t('common.back'),
    isDisabled: stepIndex === 0,
    onPress: () => onSelectStep(stepIndex - 1),
  };
  return (
    <BottomBar>
      <View style={styles.row}>
        {hasLargeText ? (
          <IconButton {...backProps} icon="chevronLeft" fill="surfaceRaised" size={BUTTON_HEIGHT} />
        ) : (
          <Button {...backProps} variant="secondary" style={styles.back} />
        )}
        <Button
          label={t(`guides.${forwardAction}`)}
          onPress={
            forwardAction === 'recordBite' ? onRecordBite : () => onSelectStep(stepIndex + 1)
          }
          style={styles.forward}
        />
      </View>
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  back: { minWidth: '29%' },
  forward: { flex: 1 },
});
