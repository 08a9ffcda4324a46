import type { ImageEdit, ImageSize } from '@/lib/domain/image';

export function getEditedSize({ width, height }: ImageSize, edit: ImageEdit): ImageSize {
  if ('crop' in edit) {
    return { width: edit.crop.width, height: edit.crop.height };
  }
  const scale = 'width' in edit.resize ? edit.resize.width / width : edit.resize.height / height;
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}
