import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, CardBody } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { getLicenceParagraphs, type LicensedWork } from '@/lib/licences';

interface LicenceDetailProps {
  work: LicensedWork;
}

export function LicenceDetail({ work }: LicenceDetailProps): ReactElement {
  const { t } = useTranslation();
  const { name, licence, credit, purpose } = work;
  const paragraphs = getLicenceParagraphs(work);
  return (
    <>
      <View style={styles.summary}>
        <Text role="heading" variant="heading" style={styles.fullWidth}>
          {name}
        </Text>
        {credit !== undefined && (
          <Text variant="secondary" color="textSecondary" style={styles.fullWidth}>
            {credit}
          </Text>
        )}
        <Pill label={licence} tone="accent" />
      </View>
      <Card>
        {purpose && (
          <CardBody>
            <Text>{t(`about.licences.purposes.${purpose}.text`)}</Text>
          </CardBody>
        )}
        {paragraphs.length > 0 && (
          <CardBody>
            {paragraphs.map((paragraph, index) => (
              <Text
                key={index}
                variant="secondary"
                color="textSecondary"
                accessibilityLanguage="en"
              >
                {paragraph}
              </Text>
            ))}
          </CardBody>
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'flex-start', gap: SPACING.sm, marginBottom: SPACING.xs },
  fullWidth: { alignSelf: 'stretch' },
});
