import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING } from '@/constants/layout';
import type { Photo } from '@/lib/domain/entities';
import { useFormatters } from '@/lib/hooks/useFormatters';
import { createThemedStyles } from '@/lib/hooks/useTheme';

import { PhotoImage } from './PhotoImage';

interface PhotoStripProps {
  photos: Photo[];
  selectedPhotoId?: string;
  thumbnailSize?: number;
  onSelect: (photoId: string) => void;
}

/** Dated thumbnails in one scrolling row. */
export function PhotoStrip({
  photos,
  selectedPhotoId,
  thumbnailSize = 64,
  onSelect,
}: PhotoStripProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDateTime, formatShortDate } = useFormatters();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {photos.map((photo) => {
        const isSelected = photo.id === selectedPhotoId;
        return (
          <Touchable
            key={photo.id}
            aria-label={t('photos.takenOn', { date: formatDateTime(photo.takenAt) })}
            aria-selected={isSelected}
            onPress={() => onSelect(photo.id)}
            style={styles.item}
          >
            <View style={[styles.outline, isSelected && styles.selectedOutline]}>
              <PhotoImage
                photo={photo}
                style={[styles.photo, { width: thumbnailSize, height: thumbnailSize }]}
              />
            </View>
            <Text
              variant={isSelected ? 'label' : 'caption'}
              color={isSelected ? 'accent' : 'textSecondary'}
            >
              {formatShortDate(photo.takenAt)}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  strip: { flexGrow: 0 },
  content: { gap: 2 },
  item: { alignItems: 'center', gap: 2 },
  outline: {
    padding: 2,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: RADIUS.thumbnail + SPACING.xs,
  },
  selectedOutline: { borderColor: colors.accent },
  photo: { borderRadius: RADIUS.thumbnail, backgroundColor: colors.surfaceRaised },
}));
