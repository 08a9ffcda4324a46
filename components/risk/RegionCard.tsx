import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, CardBody } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { countDistricts, type RiskDistrict } from '@/lib/domain/risk/districts';
import { formatDistrictType } from '@/lib/i18n/formatRisk';

interface RegionCardProps {
  district: RiskDistrict;
}

export function RegionCard({ district }: RegionCardProps): ReactElement {
  const { t } = useTranslation();
  const fields = [
    { label: t('risk.region.type'), value: formatDistrictType(t, district) },
    { label: t('risk.region.since'), value: district.sinceYear },
    { label: t('risk.region.state'), value: district.state },
    {
      label: t('risk.region.stateCount'),
      value: t('risk.region.stateCountValue', countDistricts(district.state)),
    },
  ].filter(({ value }) => value !== null);
  return (
    <Section title={t('risk.region.title')}>
      <Card>
        <CardBody>
          {fields.map(({ label, value }) => (
            <View key={label} accessible style={styles.field}>
              <Text variant="secondary" color="textSecondary">
                {label}
              </Text>
              <Text variant="bodyStrong">{value}</Text>
            </View>
          ))}
        </CardBody>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
