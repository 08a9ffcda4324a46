import { useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactElement } from 'react';

import { useDraftStore } from '@/lib/hooks/useDrafts';

import { DiscardDialog } from './DiscardDialog';
import { useDiscardGuard } from './useDiscardGuard';

interface DiscardGuardProps {
  hasUnsavedChanges: boolean;
  isSaving: boolean;
}

/** The guard of a form. It holds the values shared with the form, so that Save can close their screen. */
export function DiscardGuard({ hasUnsavedChanges, isSaving }: DiscardGuardProps): ReactElement {
  const guard = useDiscardGuard({ hasUnsavedChanges, isSaving });
  const { holdInForm } = useDraftStore();
  const { draftId } = useLocalSearchParams<{ draftId?: string }>();

  useEffect(() => holdInForm(draftId), [holdInForm, draftId]);

  return <DiscardDialog guard={guard} messageGroup="form.discard" />;
}
