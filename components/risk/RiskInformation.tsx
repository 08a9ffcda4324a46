import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { InfoCard } from '@/components/ui/InfoCard';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { DATASET_VERSION, DATASET_YEAR } from '@/lib/domain/risk/districts';

const SECTIONS = [
  {
    titleKey: 'risk.meaningSection',
    facts: [
      { icon: 'trend', name: 'definition' },
      { icon: 'help', name: 'limits' },
    ],
  },
  {
    titleKey: 'risk.vaccinationSection',
    facts: [
      { icon: 'shield', name: 'recommendation' },
      { icon: 'clock', name: 'afterBite' },
    ],
  },
] as const;

/** What holds for every result: the meaning of a designation, vaccination advice and the sources. */
export function RiskInformation(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {SECTIONS.map(({ titleKey, facts }) => (
        <Section key={titleKey} title={t(titleKey)}>
          <InfoCard
            rows={facts.map(({ icon, name }) => ({
              icon,
              title: t(`risk.facts.${name}.title`),
              text: t(`risk.facts.${name}.text`),
            }))}
          />
        </Section>
      ))}
      <View style={styles.sources}>
        <Text variant="caption" color="textSecondary">
          {t('risk.dataset.version', { year: DATASET_YEAR, version: DATASET_VERSION })}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t('risk.dataset.borders')}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  sources: { gap: SPACING.xs, paddingHorizontal: SPACING.xs },
});
