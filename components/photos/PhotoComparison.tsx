import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MissingRecordState } from '@/components/states/MissingRecordState';
import { Card, CardHeader } from '@/components/ui/Card';
import { SPACING } from '@/constants/layout';
import type { BiteDetail } from '@/lib/domain/entities';

import { DatedPhoto } from './DatedPhoto';
import { PhotoStrip } from './PhotoStrip';
import { ZoomHint } from './ZoomHint';

interface PhotoComparisonProps {
  bite: BiteDetail;
}

/** Starts with the oldest photo on the left and the newest on the right. */
export function PhotoComparison({ bite }: PhotoComparisonProps): ReactElement {
  const { photos } = bite;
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
      <View style={styles.row}>
        <View style={styles.column}>
          <DatedPhoto photo={leftPhoto} bite={bite} />
        </View>
        <View style={styles.column}>
          <DatedPhoto photo={rightPhoto} bite={bite} />
        </View>
      </View>
      <ZoomHint />
      <Card>
        <CardHeader icon="photos" title={t('photos.leftPhoto')} />
        <PhotoStrip photos={photos} selectedPhotoId={leftPhotoId} onSelect={setLeftPhotoId} />
      </Card>
      <Card>
        <CardHeader icon="photos" title={t('photos.rightPhoto')} />
        <PhotoStrip photos={photos} selectedPhotoId={rightPhotoId} onSelect={setRightPhotoId} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  column: { flex: 1 },
});
