import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  BiteReactionScene,
  ExpandingRashScene,
} from '@/components/illustrations/firstAid/RashScenes';
import { Card, CardBody } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { Thumbnail } from '@/components/ui/Thumbnail';
import { SPACING } from '@/constants/layout';
import { useHasLargeText } from '@/lib/hooks/useHasLargeText';

import { BulletList } from './BulletList';

const SKIN_TONES = ['light', 'dark'] as const;

const RASH_TYPES = [
  { id: 'reaction', Illustration: BiteReactionScene, tone: 'neutral', icon: 'eye' },
  { id: 'expanding', Illustration: ExpandingRashScene, tone: 'red', icon: 'warningFilled' },
] as const;

/** An ordinary bite reaction beside an expanding rash, each on light and on dark skin. */
export function RashComparison(): ReactElement {
  const { t } = useTranslation();
  const isRow = !useHasLargeText();
  return (
    <Card>
      <CardBody style={isRow && styles.row}>
        {RASH_TYPES.map(({ id, Illustration, tone, icon }) => (
          <View key={id} style={[styles.rashType, isRow && styles.column]}>
            {SKIN_TONES.map((skinTone) => (
              <Thumbnail key={skinTone}>
                <Illustration
                  skinTone={skinTone}
                  description={t(`firstAid.doctor.rash.${id}.illustration.${skinTone}`)}
                />
              </Thumbnail>
            ))}
            <View style={styles.texts}>
              <Text role="heading" variant="bodyStrong">
                {t(`firstAid.doctor.rash.${id}.title`)}
              </Text>
              <Text variant="secondary" color="textSecondary">
                {t(`firstAid.doctor.rash.${id}.text`)}
              </Text>
            </View>
            <View style={styles.advice}>
              <Pill tone={tone} icon={icon} label={t(`firstAid.doctor.rash.${id}.advice`)} />
            </View>
          </View>
        ))}
      </CardBody>
      <CardBody>
        <BulletList items={t('firstAid.doctor.rash.notes', { returnObjects: true })} />
      </CardBody>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  column: { flex: 1 },
  rashType: { gap: SPACING.sm },
  texts: { flexGrow: 1, gap: 2 },
  advice: { flexDirection: 'row' },
});
