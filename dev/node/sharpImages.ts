// Real image processing under Node. A rendered JPEG stays in memory, under a generated URI.
import { randomUUID } from 'node:crypto';

import sharp, { type Sharp } from 'sharp';

import type { ImageDependencies } from '@/lib/classifier/readInputPixels';
import type { ImageProcessor } from '@/lib/dependencies';
import type { ImageEdit } from '@/lib/domain/image';

const renderedFiles = new Map<string, Uint8Array>();

/** Renders the result, because a sharp pipeline keeps only its last resize. */
async function applyEdit(image: Sharp, edit: ImageEdit): Promise<Sharp> {
  if ('crop' in edit) {
    const { originX, originY, width, height } = edit.crop;
    image.extract({ left: originX, top: originY, width, height });
  } else {
    image.resize(edit.resize);
  }
  const { data, info } = await image.raw().toBuffer({ resolveWithObject: true });
  return sharp(data, { raw: info });
}

const imageProcessor: ImageProcessor = {
  renderJpeg: async (path, { planEdits, quality }) => {
    let image = sharp(path, { autoOrient: true }).flatten();
    const { autoOrient: size } = await image.metadata();
    for (const edit of planEdits(size)) {
      image = await applyEdit(image, edit);
    }
    const { data, info } = await image
      .jpeg({ quality: Math.round(quality * 100) })
      .toBuffer({ resolveWithObject: true });
    const uri = randomUUID();
    renderedFiles.set(uri, data);
    return { uri, width: info.width, height: info.height };
  },
};

const temporaryStorage: ImageDependencies['temporaryStorage'] = {
  readFile: async (uri) => {
    const bytes = renderedFiles.get(uri);
    if (!bytes) {
      throw new Error(`uri "${uri}" is not a rendered image`);
    }
    return bytes;
  },
  deleteFile: async (uri) => {
    renderedFiles.delete(uri);
  },
};

export const sharpImageDependencies: ImageDependencies = { imageProcessor, temporaryStorage };
