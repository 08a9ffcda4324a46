import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, CardBody, CardHeader } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { TICK_LABELS } from '@/lib/domain/analysisResult';

import { SizeCaption } from './SizeCaption';
import { SizeDrawing } from './SizeDrawing';

export function SizeCard(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <CardHeader
        icon="diameter"
        title={t('analysis.sizes.title')}
        accessory={<Pill label={t('analysis.sizes.trueSize')} />}
      />
      <CardBody>
        <View accessible role="img" aria-label={t('analysis.sizes.drawing')}>
          <SizeDrawing labels={TICK_LABELS} />
        </View>
        <View style={styles.captions}>
          {TICK_LABELS.map((label) => (
            <View key={label} accessible style={styles.caption}>
              <SizeCaption label={label} />
            </View>
          ))}
        </View>
        <Text variant="secondary" color="textSecondary">
          {t('analysis.sizes.hint')}
        </Text>
      </CardBody>
    </Card>
  );
}

const styles = StyleSheet.create({
  captions: { flexDirection: 'row' },
  caption: { flex: 1 },
});
