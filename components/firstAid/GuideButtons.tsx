import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BottomBar } from '@/components/ui/BottomBar';
import { Button } from '@/components/ui/Button';
import { SPACING } from '@/constants/layout';
import { getForwardAction, type GuideStep } from '@/lib/domain/guides';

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
  const forwardAction = getForwardAction(step);
  return (
    <BottomBar>
      <View style={styles.row}>
        <Button
          variant="secondary"
          label={t('common.back')}
          isDisabled={stepIndex === 0}
          onPress={() => onSelectStep(stepIndex - 1)}
          style={styles.back}
        />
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
  row: { flexDirection: 'row', gap: SPACING.md },
  back: { minWidth: '29%' },
  forward: { flex: 1 },
});
