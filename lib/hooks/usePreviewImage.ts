import { useEffect } from 'react';

import type { ImageFile } from '@/lib/domain/image';
import { renderPreview } from '@/lib/services/imageRendering';

import { useDependencies } from './useDependencies';
import { useDraftStore } from './useDrafts';
import { useTask } from './useTask';

interface PreviewImageState {
  /** Null while it is being rendered, and after a failure. */
  preview: ImageFile | null;
  hasFailed: boolean;
}

/** Renders a reduced copy of `photoUri` to zoom into. Android cannot draw a bitmap above 100 MB. */
export function usePreviewImage(photoUri: string): PreviewImageState {
  const dependencies = useDependencies();
  const { registerDraft } = useDraftStore();
  const { runTask, result, error } = useTask(async (uri: string) =>
    registerDraft(await renderPreview(dependencies, uri), uri),
  );

  useEffect(() => runTask(photoUri), [runTask, photoUri]);

  return { preview: result ?? null, hasFailed: error !== null };
}
