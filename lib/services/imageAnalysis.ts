import type { Dependencies } from '@/lib/dependencies';
import { computeCropRectangle, type CropSelection } from '@/lib/domain/crop';
import { planLongEdgeLimit, type ImageFile } from '@/lib/domain/image';
import { PHOTO_LONG_EDGE, type DraftAnalysis } from '@/lib/domain/photo';

/** High enough that compression artefacts do not reach the classifier. */
const INTERMEDIATE_JPEG_QUALITY = 0.95;

export class ModelLoadError extends Error {
  constructor(cause: unknown) {
    super('classifier.loadModel rejected', { cause });
  }
}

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

/** Rejects with a `ModelLoadError` when the model cannot run on this device. */
export async function classifyCrop(
  { classifier }: Dependencies,
  uri: string,
  onProgress: (progress: number) => void,
): Promise<DraftAnalysis> {
  // Starts first, so that the image is resized while the model loads. A load failure rejects both.
  const classification = classifier.classifyImage(uri, onProgress);
  classification.catch(() => undefined);
  await classifier.loadModel().catch((error: unknown) => Promise.reject(new ModelLoadError(error)));
  return { ...(await classification), uri };
}
