import { launchImageLibraryAsync, type ImagePickerAsset } from 'expo-image-picker';

import type { ImagePicker, PickedImage } from '@/lib/dependencies';

function toPickedImage({ uri, width, height, exif }: ImagePickerAsset): PickedImage {
  const dateTime: unknown = exif?.DateTimeOriginal;
  return { uri, width, height, exifDateTime: typeof dateTime === 'string' ? dateTime : null };
}

/** The system picker needs no permission. The default quality copies a file without decoding it. */
async function pickImages(maxCount: number): Promise<PickedImage[]> {
  const result = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
    exif: true,
  });
  return result.canceled ? [] : result.assets.map(toPickedImage);
}

export const imagePicker: ImagePicker = { pickImages };
