import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BenefitList } from '@/components/ui/BenefitList';
import { Icon } from '@/components/ui/Icon';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';

export function ReportContents(): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('report.export.contents.title')}>
      <BenefitList
        benefits={[
          { icon: 'document', text: t('report.export.contents.summary') },
          { icon: 'list', text: t('report.export.contents.checkIns') },
          { icon: 'photos', text: t('report.export.contents.photos') },
        ]}
      />
      <View style={styles.privacy}>
        <Icon name="lock" size={18} color="textSecondary" />
        <Text variant="secondary" color="textSecondary">
          {t('report.export.privacy')}
        </Text>
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  privacy: { flexDirection: 'row', gap: SPACING.sm, paddingHorizontal: SPACING.sm },
});
