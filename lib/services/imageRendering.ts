import type { Dependencies } from '@/lib/dependencies';
import { computeCropRectangle, type CropSelection } from '@/lib/domain/crop';
import { planLongEdgeLimit, type ImageFile } from '@/lib/domain/image';
import { PHOTO_LONG_EDGE } from '@/lib/domain/photo';

/** High enough that compression artefacts do not reach the classifier. */
const INTERMEDIATE_JPEG_QUALITY = 0.95;

/** Renders a reduced copy to review or crop. Unlike a picker's size, its size includes the EXIF orientation. */
export function renderPreview({ imageProcessor }: Dependencies, uri: string): Promise<ImageFile> {
  return imageProcessor.renderJpeg(uri, {
    planEdits: (size) => planLongEdgeLimit(size, PHOTO_LONG_EDGE),
    quality: INTERMEDIATE_JPEG_QUALITY,
  });
}

export function renderCrop(
  { imageProcessor }: Dependencies,
  uri: string,
  selection: CropSelection,
): Promise<ImageFile> {
  return imageProcessor.renderJpeg(uri, {
    planEdits: (size) => {
      const crop = computeCropRectangle(size, selection);
      return [{ crop }, ...planLongEdgeLimit(crop, PHOTO_LONG_EDGE)];
    },
    quality: INTERMEDIATE_JPEG_QUALITY,
  });
}
