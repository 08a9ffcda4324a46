import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, CardBody, CardHeader } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';

import { SizeDrawing, TICK_STAGES } from './SizeDrawing';

/** The captions are a third of the card wide, and must stay beneath their ticks. */
const MAX_CAPTION_FONT_SCALE = 1.2;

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
        <SizeDrawing description={t('analysis.sizes.drawing')} />
        <View style={styles.captions}>
          {TICK_STAGES.map((stage) => (
            <View key={stage} accessible style={styles.caption}>
              <Text variant="label" align="center" maxFontSizeMultiplier={MAX_CAPTION_FONT_SCALE}>
                {t(`analysis.sizes.${stage}.name`)}
              </Text>
              <Text
                variant="caption"
                color="textSecondary"
                align="center"
                maxFontSizeMultiplier={MAX_CAPTION_FONT_SCALE}
              >
                {t(`analysis.sizes.${stage}.length`)}
              </Text>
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
