import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ClothingScene } from '@/components/illustrations/risk/ClothingScene';
import { KneeCheckScene } from '@/components/illustrations/risk/KneeCheckScene';
import { RepellentScene } from '@/components/illustrations/risk/RepellentScene';
import { VaccineDosesScene } from '@/components/illustrations/risk/VaccineDosesScene';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { Thumbnail } from '@/components/ui/Thumbnail';
import { SPACING } from '@/constants/layout';

import { IllustratedRow } from './IllustratedRow';

const ILLUSTRATIONS = {
  clothing: ClothingScene,
  repellent: RepellentScene,
  bodyCheck: KneeCheckScene,
  vaccination: VaccineDosesScene,
};

interface AdviceRowProps {
  topic: keyof typeof ILLUSTRATIONS;
}

function AdviceRow({ topic }: AdviceRowProps): ReactElement {
  const { t } = useTranslation();
  const Illustration = ILLUSTRATIONS[topic];
  return (
    <IllustratedRow
      illustration={
        <Thumbnail>
          <Illustration />
        </Thumbnail>
      }
      title={t(`risk.trip.${topic}.title`)}
      text={t(`risk.trip.${topic}.text`)}
    />
  );
}

interface TripAdviceProps {
  isRiskDistrict: boolean;
}

export function TripAdvice({ isRiskDistrict }: TripAdviceProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('risk.trip.title')}>
      <Card>
        <AdviceRow topic="clothing" />
        <AdviceRow topic="repellent" />
        <AdviceRow topic="bodyCheck" />
        {isRiskDistrict && (
          <View>
            <AdviceRow topic="vaccination" />
            <Text variant="secondary" color="textSecondary" style={styles.recommendation}>
              {t('risk.trip.vaccination.recommendation')}
            </Text>
          </View>
        )}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  recommendation: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
