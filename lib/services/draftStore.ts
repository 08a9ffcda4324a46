import type { Dependencies } from '@/lib/dependencies';
import type { BiteFormValues } from '@/lib/domain/biteSchema';
import type { DraftPhoto } from '@/lib/domain/photo';

import { deleteTemporaryFiles } from './imageFiles';

interface Draft {
  uri: string;
}

/** What one screen passes to the next on the way to a form. */
export interface DraftValues extends Partial<BiteFormValues> {
  photos?: DraftPhoto[];
}

/** Owns every temporary file that a screen holds. Screens and services never delete one themselves. */
export interface DraftStore {
  /** Takes ownership of the file of `draft`, and returns `draft`. A preview or crop has a `sourceUri`. */
  registerDraft: <Entry extends Draft>(draft: Entry, sourceUri?: string) => Entry;
  /** Deletes the file and its copies, unless it has been shared: another screen may still show it. */
  discardDraft: (draft: Draft) => void;
  /** Returns the `draftId` route parameter under which the next screen finds `values`. */
  shareValues: (values: DraftValues) => string;
  getSharedValues: (draftId: string | undefined) => DraftValues;
  /** Records that an open form holds the values of `draftId`, until the returned function is called. */
  holdInForm: (draftId: string | undefined) => () => void;
  /** Returns the shared values that open forms hold. */
  listFormValues: () => DraftValues[];
  /** Sets the receiver of the photo that the camera screen delivers next. */
  setPhotoListener: (listener: (photo: DraftPhoto) => void) => void;
  deliverPhoto: (photo: DraftPhoto) => void;
  /** Deletes all registered files and forgets all shared values. */
  sweepDrafts: () => void;
}

export function createDraftStore(dependencies: Dependencies): DraftStore {
  const urisBySource = new Map<string, string[]>();
  const valuesById = new Map<string | undefined, DraftValues>();
  const heldDraftIds = new Set<string | undefined>();
  let photoListener: ((photo: DraftPhoto) => void) | null = null;

  function isShared({ uri }: Draft): boolean {
    return [...valuesById.values()].some(
      ({ photos = [], analysis }) =>
        analysis?.uri === uri || photos.some((photo) => photo.uri === uri),
    );
  }

  return {
    registerDraft(draft, sourceUri = draft.uri) {
      urisBySource.set(sourceUri, [...(urisBySource.get(sourceUri) ?? []), draft.uri]);
      return draft;
    },
    discardDraft(draft) {
      if (!isShared(draft)) {
        void deleteTemporaryFiles(dependencies, urisBySource.get(draft.uri) ?? []);
        urisBySource.delete(draft.uri);
      }
    },
    shareValues(values) {
      const draftId = dependencies.createId();
      valuesById.set(draftId, values);
      return draftId;
    },
    getSharedValues: (draftId) => valuesById.get(draftId) ?? {},
    holdInForm(draftId) {
      heldDraftIds.add(draftId);
      return () => heldDraftIds.delete(draftId);
    },
    listFormValues: () => [...heldDraftIds].flatMap((draftId) => valuesById.get(draftId) ?? []),
    setPhotoListener(listener) {
      photoListener = listener;
    },
    deliverPhoto(photo) {
      photoListener?.(photo);
      photoListener = null;
    },
    sweepDrafts() {
      void deleteTemporaryFiles(dependencies, [...urisBySource.values()].flat());
      urisBySource.clear();
      valuesById.clear();
      photoListener = null;
    },
  };
}
