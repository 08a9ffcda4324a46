import type { DocumentPicker, ImagePicker, PickedImage } from '@/lib/dependencies';

import { createTemporaryFile } from './browserTemporaryStorage';

function pickFiles(accept: string, multiple: boolean): Promise<File[]> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept,
      multiple,
    });
    input.onchange = input.oncancel = () => resolve([...(input.files ?? [])]);
    input.click();
  });
}

async function readPickedImage(file: File): Promise<PickedImage> {
  const { width, height } = await createImageBitmap(file);
  return { uri: createTemporaryFile(file), width, height, exifDateTime: null };
}

export const browserImagePicker: ImagePicker = {
  pickImages: async (maxCount) => {
    const files = await pickFiles('image/*', maxCount > 1);
    return Promise.all(files.slice(0, maxCount).map(readPickedImage));
  },
};

export const browserDocumentPicker: DocumentPicker = {
  pickDocument: async () => {
    const [file] = await pickFiles('.zip', false);
    return file ? createTemporaryFile(file) : null;
  },
};
