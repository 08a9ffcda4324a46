import { createContext, use, type Ref } from 'react';
import type { View } from 'react-native';

export interface SaveQuestionHandle {
  isNeeded: () => boolean;
  askQuestion: () => void;
}

/** What a field needs from the RecordForm around it. */
interface RecordFormState {
  questionRef: Ref<SaveQuestionHandle>;
  /** Validates and saves the form without its question. */
  saveForm: () => void;
  scrollToField: (field: View) => void;
  saveError: Error | null;
}

export const RecordFormContext = createContext<RecordFormState | null>(null);

export function useRecordForm(): RecordFormState {
  const state = use(RecordFormContext);
  if (state === null) {
    throw new Error('useRecordForm requires a surrounding RecordForm');
  }
  return state;
}
