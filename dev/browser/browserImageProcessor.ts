import { getEditedSize } from '@/dev/fakes/editedSize';
import type { ImageProcessor } from '@/lib/dependencies';
import type { ImageEdit } from '@/lib/domain/image';

import { getBlob } from './blobUrls';
import { createCanvasContext, saveCanvasAsJpeg } from './canvas';

function applyEdit(source: OffscreenCanvas, edit: ImageEdit): OffscreenCanvas {
  const size = getEditedSize(source, edit);
  const context = createCanvasContext(size);
  if ('crop' in edit) {
    context.drawImage(source, -edit.crop.originX, -edit.crop.originY);
  } else {
    context.drawImage(source, 0, 0, size.width, size.height);
  }
  return context.canvas;
}

export const browserImageProcessor: ImageProcessor = {
  renderJpeg: async (uri, { planEdits, quality }) => {
    const bitmap = await createImageBitmap(getBlob(uri));
    const size = { width: bitmap.width, height: bitmap.height };
    const context = createCanvasContext(size);
    context.drawImage(bitmap, 0, 0);
    return saveCanvasAsJpeg(planEdits(size).reduce(applyEdit, context.canvas), quality);
  },
};
