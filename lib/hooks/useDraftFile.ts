import { useEffect, useRef, useState } from 'react';

import { deleteDraftFiles } from '@/lib/services/imageFiles';

import { useDependencies } from './useDependencies';

type DraftFileState<Draft> = [
  draft: Draft | null,
  setDraft: (draft: Draft | null) => void,
  releaseDraft: () => void,
];

/**
 * State that owns a temporary file, and deletes it when the draft is replaced or the component
 * unmounts. `releaseDraft` skips that deletion, so that another screen can take ownership.
 */
export function useDraftFile<Draft extends { uri: string }>(): DraftFileState<Draft> {
  const dependencies = useDependencies();
  const [draft, setDraft] = useState<Draft | null>(null);
  const isOwnerRef = useRef(true);

  useEffect(() => {
    isOwnerRef.current = true;
    return () => {
      if (draft && isOwnerRef.current) {
        void deleteDraftFiles(dependencies, [draft]);
      }
    };
  }, [dependencies, draft]);

  function releaseDraft(): void {
    isOwnerRef.current = false;
  }

  return [draft, setDraft, releaseDraft];
}
