import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ValueBar } from '@/components/camera/ValueBar';
import { CardBody } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { getConfidencePercent } from '@/lib/domain/analysisResult';
import type { AnalysisResult } from '@/lib/domain/entities';

interface ConfidenceMeterProps {
  result: AnalysisResult;
}

/** `uncertain` has no bar: its confidence can be high, and a full bar would read as reassurance. */
export function ConfidenceMeter({
  result: { label, confidence },
}: ConfidenceMeterProps): ReactElement {
  const { t } = useTranslation();
  const percent = getConfidencePercent(confidence);
  const isUncertain = label === 'uncertain';
  return (
    <CardBody style={styles.body}>
      <View style={styles.row}>
        <Text variant="bodyStrong">{t('analysis.confidence.title')}</Text>
        <Text variant="heading">
          {isUncertain
            ? t('analysis.confidence.tooLow')
            : t('analysis.confidence.percent', { percent })}
        </Text>
      </View>
      {isUncertain ? (
        <Text variant="secondary" color="textSecondary">
          {t('analysis.confidence.tooLowDetail', { percent })}
        </Text>
      ) : (
        <ValueBar
          label={t('analysis.confidence.title')}
          value={percent / 100}
          color={label === 'not_tick' ? 'outline' : 'accent'}
        />
      )}
    </CardBody>
  );
}

const styles = StyleSheet.create({
  body: { gap: SPACING.sm },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
