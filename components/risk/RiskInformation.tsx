import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { InfoCard } from '@/components/ui/InfoCard';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { DATASET_VERSION, DATASET_YEAR } from '@/lib/domain/risk/districts';

const FACTS = [
  { icon: 'trend', name: 'definition' },
  { icon: 'help', name: 'limits' },
] as const;

/** What holds for every result: the meaning of a designation, and the sources. */
export function RiskInformation(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Section title={t('risk.meaningSection')}>
        <InfoCard
          rows={FACTS.map(({ icon, name }) => ({
            icon,
            title: t(`risk.facts.${name}.title`),
            text: t(`risk.facts.${name}.text`),
          }))}
        />
      </Section>
      <View style={styles.sources}>
        <Text variant="caption" color="textSecondary">
          {t('risk.dataset.version', { year: DATASET_YEAR, version: DATASET_VERSION })}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t('risk.dataset.borders')}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t('risk.dataset.places')}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  sources: { gap: SPACING.xs, paddingHorizontal: SPACING.xs },
});
