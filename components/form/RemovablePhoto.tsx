import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PhotoImage } from '@/components/photos/PhotoImage';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, SPACING } from '@/constants/layout';
import type { FormPhoto } from '@/lib/domain/photo';
import { createThemedStyles } from '@/lib/hooks/useTheme';

interface RemovablePhotoProps {
  photo: FormPhoto;
  photoNumber: number;
  onRemove: () => void;
}

export function RemovablePhoto({
  photo,
  photoNumber,
  onRemove,
}: RemovablePhotoProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      <PhotoImage
        photo={photo}
        description={t('photos.photo', { number: photoNumber })}
        style={styles.photo}
      />
      <Touchable
        aria-label={t('photos.remove', { number: photoNumber })}
        onPress={onRemove}
        style={styles.removeButton}
      >
        <View style={styles.badge}>
          <Icon name="close" size={16} color="text" />
        </View>
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { width: '31%', aspectRatio: 1 },
  photo: { flex: 1, borderRadius: RADIUS.thumbnail, backgroundColor: colors.surfaceRaised },
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    alignItems: 'flex-end',
    padding: SPACING.xs,
  },
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 26,
    height: 26,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
}));
