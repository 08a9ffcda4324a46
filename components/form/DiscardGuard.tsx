import { useEffect, type ReactElement } from 'react';

import { useDraftStore, useDraftValues } from '@/lib/hooks/useDrafts';

import { DiscardDialog } from './DiscardDialog';
import { useDiscardGuard } from './useDiscardGuard';

interface DiscardGuardProps {
  hasUnsavedChanges: boolean;
  isSaving: boolean;
}

/** The guard of a form. It holds the photos shared with the form, so that Save can close their screen. */
export function DiscardGuard({ hasUnsavedChanges, isSaving }: DiscardGuardProps): ReactElement {
  const guard = useDiscardGuard({ hasUnsavedChanges, isSaving });
  const { holdInForm } = useDraftStore();
  const { photos } = useDraftValues();

  useEffect(() => holdInForm(photos ?? []), [holdInForm, photos]);

  return <DiscardDialog guard={guard} messageGroup="form.discard" />;
}
