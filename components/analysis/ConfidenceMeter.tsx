import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CardBody } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { ValueBar } from '@/components/ui/ValueBar';
import { SPACING } from '@/constants/layout';
import {
  getConfidencePercent,
  isTickLabel,
  type DisplayedResult,
} from '@/lib/domain/analysisResult';

interface ConfidenceMeterProps {
  result: DisplayedResult;
}

/** Only a tick has a bar, and `uncertain` has no number: either could read as an all-clear. */
export function ConfidenceMeter({
  result: { label, confidence },
}: ConfidenceMeterProps): ReactElement {
  const { t } = useTranslation();
  const percent = getConfidencePercent(confidence);
  const isTick = isTickLabel(label);
  const title = t(isTick ? 'analysis.confidence.tickTitle' : 'analysis.confidence.title');
  return (
    <CardBody style={styles.body}>
      <View style={styles.row}>
        <Text variant="secondaryStrong" color="textSecondary">
          {title}
        </Text>
        <Text variant="bodyStrong">
          {label === 'uncertain'
            ? t('analysis.confidence.tooLow')
            : t('analysis.confidence.percent', { percent })}
        </Text>
      </View>
      {isTick && <ValueBar label={title} value={percent / 100} />}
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
