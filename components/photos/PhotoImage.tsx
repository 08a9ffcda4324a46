import { Image, type ImageStyle } from 'expo-image';
import type { ReactElement } from 'react';
import type { StyleProp } from 'react-native';

import { useDependencies } from '@/lib/hooks/useDependencies';
import { useTheme } from '@/lib/hooks/useTheme';

/** A stored photo by its relative path, or a temporary file by its URI. */
export type PhotoSource = { fileUri: string } | { uri: string };

interface PhotoImageProps {
  photo: PhotoSource;
  /** Omit it inside a control that has its own label. */
  description?: string;
  /** Shows the whole photo and decodes it at full resolution. Otherwise it covers its frame. */
  isZoomable?: boolean;
  style: StyleProp<ImageStyle>;
}

/** Every photo is shown through this component, because a disk cache would outlive a deletion. */
export function PhotoImage({
  photo,
  description,
  isZoomable = false,
  style,
}: PhotoImageProps): ReactElement {
  const { photoStorage } = useDependencies();
  const { colors } = useTheme();
  const uri = 'uri' in photo ? photo.uri : photoStorage.resolveUri(photo.fileUri);
  return (
    <Image
      source={{ uri }}
      recyclingKey={uri}
      cachePolicy="memory"
      contentFit={isZoomable ? 'contain' : 'cover'}
      allowDownscaling={!isZoomable}
      accessible={description !== undefined}
      accessibilityLabel={description}
      style={[!isZoomable && { backgroundColor: colors.surfaceRaised }, style]}
    />
  );
}
