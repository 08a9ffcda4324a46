import { useImperativeHandle } from 'react';
import { Keyboard } from 'react-native';

import { useSheet, type SheetControls } from '@/components/ui/useSheet';

import { useRecordForm } from './RecordFormContext';

interface SaveQuestion extends Omit<SheetControls, 'openSheet'> {
  /** Closes the question and saves. */
  confirmSave: () => void;
}

/** Makes Save open a sheet instead of saving while `isNeeded` returns true. A form has at most one. */
export function useSaveQuestion(isNeeded: () => boolean): SaveQuestion {
  const { questionRef, saveForm } = useRecordForm();
  const { sheetState, openSheet, closeSheet } = useSheet();

  function askQuestion(): void {
    Keyboard.dismiss();
    openSheet();
  }

  useImperativeHandle(questionRef, () => ({ isNeeded, askQuestion }));

  return { sheetState, closeSheet, confirmSave: () => closeSheet(saveForm) };
}
