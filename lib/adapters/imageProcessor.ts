import { ImageManipulator, SaveFormat, type ImageManipulatorContext } from 'expo-image-manipulator';

import type { ImageProcessor, JpegOptions } from '@/lib/dependencies';
import type { ImageEdit, ImageFile, ImageSize } from '@/lib/domain/image';

async function measureImage(context: ImageManipulatorContext): Promise<ImageSize> {
  const image = await context.renderAsync();
  const size = { width: image.width, height: image.height };
  image.release();
  return size;
}

function applyEdit(context: ImageManipulatorContext, edit: ImageEdit): void {
  if ('crop' in edit) {
    context.crop(edit.crop);
  } else {
    context.resize(edit.resize);
  }
}

async function saveJpeg(context: ImageManipulatorContext, quality: number): Promise<ImageFile> {
  const image = await context.renderAsync();
  try {
    const { uri, width, height } = await image.saveAsync({
      format: SaveFormat.JPEG,
      compress: quality,
    });
    return { uri, width, height };
  } finally {
    image.release();
  }
}

/** Native bitmaps are released at once, since a 48 MP photo decodes to about 190 MB. */
async function renderJpeg(uri: string, { planEdits, quality }: JpegOptions): Promise<ImageFile> {
  const context = ImageManipulator.manipulate(uri);
  try {
    for (const edit of planEdits(await measureImage(context))) {
      applyEdit(context, edit);
    }
    return await saveJpeg(context, quality);
  } finally {
    context.release();
  }
}

export const imageProcessor: ImageProcessor = { renderJpeg };
