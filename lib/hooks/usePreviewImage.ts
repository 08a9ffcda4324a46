import { useEffect } from 'react';

import type { ImageFile } from '@/lib/domain/image';
import { renderPreview } from '@/lib/services/imageRendering';

import { useDependencies } from './useDependencies';
import { useDraftFile } from './useDraftFile';
import { useTask } from './useTask';

interface PreviewImageState {
  /** Null while it is being rendered, and after a failure. */
  preview: ImageFile | null;
  hasFailed: boolean;
}

/** Owns a reduced copy of `photoUri` to zoom into. Android cannot draw a bitmap above 100 MB. */
export function usePreviewImage(photoUri: string): PreviewImageState {
  const dependencies = useDependencies();
  const [preview, setPreview] = useDraftFile<ImageFile>();
  const { runTask, error } = useTask((uri: string) => renderPreview(dependencies, uri));

  useEffect(() => runTask(photoUri, setPreview), [runTask, photoUri, setPreview]);

  return { preview, hasFailed: error !== null };
}
