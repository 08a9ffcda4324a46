import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import { getDayOffset, type BiteTimeFields } from '@/lib/domain/biteTimes';
import type { Photo } from '@/lib/domain/entities';
import { getPhotoTime } from '@/lib/domain/photo';
import { useFormatters } from '@/lib/hooks/useFormatters';

import { ZoomablePhoto } from './ZoomablePhoto';

interface DatedPhotoProps {
  photo: Photo;
  bite: BiteTimeFields;
}

export function DatedPhoto({ photo, bite }: DatedPhotoProps): ReactElement {
  const { t } = useTranslation();
  const { formatMediumDateTime } = useFormatters();
  const date = formatMediumDateTime(getPhotoTime(photo));
  const dayOffset = getDayOffset(bite, getPhotoTime(photo));
  return (
    <View style={styles.container}>
      <View>
        <Text variant="heading">
          {dayOffset < 0 ? t('photos.beforehand') : t('terms.day', { dayOffset })}
        </Text>
        <Text variant="secondary" color="textSecondary">
          {date}
        </Text>
      </View>
      <ZoomablePhoto
        key={photo.id}
        photo={photo}
        description={t('photos.takenOn', { date })}
        style={{ aspectRatio: photo.width / photo.height }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
});
