import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PhotoImage } from '@/components/photos/PhotoImage';
import { Card, CardBody } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { RADIUS, SPACING } from '@/constants/layout';
import type { DraftAnalysis } from '@/lib/domain/photo';
import { useAnnouncement } from '@/lib/hooks/useAnnouncement';

import { ConfidenceMeter } from './ConfidenceMeter';

interface ResultSummaryProps {
  analysis: DraftAnalysis;
}

export function ResultSummary({ analysis }: ResultSummaryProps): ReactElement {
  const { t } = useTranslation();
  const title = t(`analysis.labels.${analysis.label}`);
  useAnnouncement(title);
  return (
    <>
      <View style={styles.summary}>
        <PhotoImage photo={analysis} description={t('analysis.image')} style={styles.image} />
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        <Pill icon="info" label={t('analysis.disclaimer')} />
      </View>
      <Card>
        <CardBody>
          <Text>{t(`analysis.insights.${analysis.label}`)}</Text>
        </CardBody>
        <ConfidenceMeter result={analysis} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: SPACING.sm, marginBottom: SPACING.xs },
  image: { width: '40%', aspectRatio: 1, borderRadius: RADIUS.sheet },
});
