import type { DraftPhoto } from '@/lib/domain/photo';

import { useDraftTransferStore } from './useDraftTransferStore';
import { useDraftFile } from './useDraftFile';

interface DraftPhotoState {
  photo: DraftPhoto | null;
  setPhoto: (photo: DraftPhoto) => void;
  /** Passes the photo to the screen that gains focus next. */
  transferPhoto: () => void;
  discardPhoto: () => void;
}

/** The unsaved photo of a screen. Leaving the screen deletes its file, unless it was transferred. */
export function useDraftPhoto(): DraftPhotoState {
  const [photo, setPhoto, releasePhoto] = useDraftFile<DraftPhoto>();

  function transferPhoto(): void {
    releasePhoto();
    useDraftTransferStore.setState({ capturedPhoto: photo });
  }

  return { photo, setPhoto, transferPhoto, discardPhoto: () => setPhoto(null) };
}
