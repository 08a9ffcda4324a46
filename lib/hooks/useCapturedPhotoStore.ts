import { create } from 'zustand';

import type { DraftPhoto } from '@/lib/domain/photo';

interface CapturedPhotoState {
  capturedPhoto: DraftPhoto | null;
}

/** Passes a capture to a form: the photo field that next gains focus takes `capturedPhoto`. */
export const useCapturedPhotoStore = create<CapturedPhotoState>(() => ({ capturedPhoto: null }));
