import { useRef, useState } from 'react';

import type { SheetState } from './SheetModal';

export interface SheetControls {
  sheetState: SheetState;
  openSheet: () => void;
  /** `nextAction` runs once the sheet has closed, when it can navigate or open another sheet. */
  closeSheet: (nextAction?: () => void) => void;
}

export function useSheet(): SheetControls {
  const [isVisible, setIsVisible] = useState(false);
  const nextActionRef = useRef<() => void>(undefined);

  function closeSheet(nextAction?: () => void): void {
    nextActionRef.current = nextAction;
    setIsVisible(false);
  }

  return {
    sheetState: {
      isVisible,
      onClose: () => closeSheet(),
      onClosed: () => nextActionRef.current?.(),
    },
    openSheet: () => setIsVisible(true),
    closeSheet,
  };
}
