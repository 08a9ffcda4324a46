import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MissingRecordState } from '@/components/states/MissingRecordState';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import type { BiteDetail } from '@/lib/domain/entities';

import { DatedPhoto } from './DatedPhoto';
import { PhotoStrip } from './PhotoStrip';

interface PhotoComparisonProps {
  bite: BiteDetail;
}

/** Starts with the oldest photo on the left and the newest on the right. */
export function PhotoComparison({
  bite: { photos, bittenAt },
}: PhotoComparisonProps): ReactElement {
  const { t } = useTranslation();
  const [leftPhotoId, setLeftPhotoId] = useState(photos[0]?.id);
  const [rightPhotoId, setRightPhotoId] = useState(photos.at(-1)?.id);
  const leftPhoto = photos.find(({ id }) => id === leftPhotoId);
  const rightPhoto = photos.find(({ id }) => id === rightPhotoId);
  if (!leftPhoto || !rightPhoto) {
    return <MissingRecordState />;
  }
  return (
    <>
      <Text variant="secondary" color="textSecondary" align="center">
        {t('photos.zoomHint')}
      </Text>
      <View style={styles.row}>
        <View style={styles.column}>
          <DatedPhoto photo={leftPhoto} bittenAt={bittenAt} />
        </View>
        <View style={styles.column}>
          <DatedPhoto photo={rightPhoto} bittenAt={bittenAt} />
        </View>
      </View>
      <Section title={t('photos.leftPhoto')}>
        <PhotoStrip photos={photos} selectedPhotoId={leftPhotoId} onSelect={setLeftPhotoId} />
      </Section>
      <Section title={t('photos.rightPhoto')}>
        <PhotoStrip photos={photos} selectedPhotoId={rightPhotoId} onSelect={setRightPhotoId} />
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm, minHeight: 286 },
  column: { flex: 1 },
});
