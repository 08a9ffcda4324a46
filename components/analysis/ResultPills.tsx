import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Pill } from '@/components/ui/Pill';
import { SPACING } from '@/constants/layout';
import type { DisplayedResult } from '@/lib/domain/analysisResult';

interface ResultPillsProps {
  result: DisplayedResult;
  style?: StyleProp<ViewStyle>;
}

export function ResultPills({ result, style }: ResultPillsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={[styles.row, style]}>
      {result.isSizeAnswered && <Pill tone="accent" label={t('analysis.sizeQuestion.answered')} />}
      <Pill icon="info" label={t('analysis.disclaimer')} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
