import { useNavigation } from 'expo-router';
import { StackActions, usePreventRemove, useRoute } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { Keyboard } from 'react-native';

import type { SheetState } from '@/components/ui/SheetModal';
import { useSheet, type SheetControls } from '@/components/ui/useSheet';

interface DiscardGuardOptions {
  hasUnsavedChanges: boolean;
  /** A running save cannot be discarded, so the screen stays without a question. */
  isSaving: boolean;
  /** Returns true while a form above this screen holds the same input. Its Save may then close both. */
  isHeldByForm?: () => boolean;
}

export interface DiscardGuardControls extends Pick<SheetControls, 'closeSheet'> {
  dialogState: SheetState & { onConfirm: () => void };
  /** Calls `discardInput` after the question, or at once when nothing is unsaved. */
  confirmDiscard: (discardInput: () => void) => void;
  /** Lets the screen close without a question, once its input is stored or passed on. */
  disableGuard: () => void;
}

/** Asks before the close button, a swipe or Android's back button leaves unsaved input. */
export function useDiscardGuard({
  hasUnsavedChanges,
  isSaving,
  isHeldByForm,
}: DiscardGuardOptions): DiscardGuardControls {
  const navigation = useNavigation();
  const route = useRoute();
  const { sheetState, openSheet, closeSheet } = useSheet();
  const discardInputRef = useRef<() => void>(undefined);
  const isDisabledRef = useRef(false);

  function confirmDiscard(discardInput: () => void): void {
    if (hasUnsavedChanges) {
      Keyboard.dismiss();
      discardInputRef.current = discardInput;
      openSheet();
    } else {
      discardInput();
    }
  }

  function closeScreensAbove(): void {
    navigation.dispatch(({ index, routes }) =>
      StackActions.pop(index - routes.findIndex(({ key }) => key === route.key)),
    );
  }

  usePreventRemove(hasUnsavedChanges || isSaving, ({ data: { action } }) => {
    if (isDisabledRef.current || isHeldByForm?.()) {
      navigation.dispatch(action);
    } else if (!navigation.isFocused()) {
      // iOS cannot present the question from a covered screen.
      closeScreensAbove();
    } else if (!isSaving) {
      confirmDiscard(() => navigation.dispatch(action));
    }
  });

  return {
    dialogState: { ...sheetState, onConfirm: () => closeSheet(discardInputRef.current) },
    closeSheet,
    confirmDiscard,
    disableGuard: () => {
      isDisabledRef.current = true;
    },
  };
}
