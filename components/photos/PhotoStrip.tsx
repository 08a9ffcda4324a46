import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING } from '@/constants/layout';
import type { Photo } from '@/lib/domain/entities';
import { getPhotoTime } from '@/lib/domain/photo';
import { useFormatters } from '@/lib/hooks/useFormatters';
import { createThemedStyles } from '@/lib/hooks/useTheme';

import { PhotoImage } from './PhotoImage';

interface PhotoStripProps {
  photos: Photo[];
  selectedPhotoId?: string;
  thumbnailSize?: number;
  onSelect: (photoId: string) => void;
}

/** A card's row of dated thumbnails. It opens at the selected photo, or else at the newest. */
export function PhotoStrip({
  photos,
  selectedPhotoId,
  thumbnailSize = 64,
  onSelect,
}: PhotoStripProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDateTime, formatShortDate } = useFormatters();
  const scrollRef = useRef<ScrollView>(null);

  function scrollToInitialPhoto(contentWidth: number): void {
    const selectedIndex = photos.findIndex(({ id }) => id === selectedPhotoId);
    const photoIndex = selectedIndex < 0 ? photos.length - 1 : selectedIndex;
    // Half of the previous thumbnail stays visible, to show that the row scrolls.
    const x = (Math.max(0, photoIndex - 0.5) * contentWidth) / photos.length;
    scrollRef.current?.scrollTo({ x, animated: false });
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={scrollToInitialPhoto}
      contentContainerStyle={styles.content}
    >
      {photos.map((photo) => {
        const isSelected = photo.id === selectedPhotoId;
        return (
          <Touchable
            key={photo.id}
            aria-label={t('photos.takenOn', { date: formatDateTime(getPhotoTime(photo)) })}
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
              style={styles.date}
            >
              {formatShortDate(getPhotoTime(photo))}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { gap: 2, padding: SPACING.md },
  item: { alignItems: 'center', gap: 2 },
  outline: {
    padding: 2,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: RADIUS.thumbnail + SPACING.xs,
  },
  selectedOutline: { borderColor: colors.accent },
  date: { paddingHorizontal: SPACING.xs },
  photo: { borderRadius: RADIUS.thumbnail, backgroundColor: colors.surfaceRaised },
}));
