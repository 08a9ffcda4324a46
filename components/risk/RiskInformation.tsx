import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, CardBody, CardHeader } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { DATASET_VERSION, DATASET_YEAR } from '@/lib/domain/risk/districts';

/** What holds for every result: vaccination advice, the meaning of a designation and the sources. */
export function RiskInformation(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Card>
        <CardHeader icon="shield" title={t('risk.vaccination.title')} />
        <CardBody>
          <Text>{t('risk.vaccination.recommendation')}</Text>
          <Text>{t('risk.vaccination.afterBite')}</Text>
        </CardBody>
      </Card>
      <Card>
        <CardHeader icon="info" title={t('risk.meaning.title')} />
        <CardBody>
          <Text>{t('risk.meaning.definition')}</Text>
          <Text>{t('risk.meaning.limits')}</Text>
        </CardBody>
      </Card>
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
