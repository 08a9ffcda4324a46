import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { Card } from '@/components/ui/Card';
import type { DraftAnalysis } from '@/lib/domain/photo';
import { useReceivedDraft } from '@/lib/hooks/useDraftTransferStore';
import { useDependencies } from '@/lib/hooks/useDependencies';
import { deleteDraftFiles } from '@/lib/services/imageFiles';

import { AnalysisCardHeader } from './AnalysisCardHeader';
import { AnalysisRow } from './AnalysisRow';

/** The analysis that the Analyse screen passed to New bite, if any. */
export function AnalysisField(): ReactElement | null {
  const dependencies = useDependencies();
  const {
    field: { value: analysis, onChange },
  } = useController<{ analysis: DraftAnalysis | null }, 'analysis'>({ name: 'analysis' });
  useReceivedDraft('draftAnalysis', onChange);

  function removeAnalysis(draft: DraftAnalysis): void {
    onChange(null);
    void deleteDraftFiles(dependencies, [draft]);
  }

  if (!analysis) {
    return null;
  }
  return (
    <Card>
      <AnalysisCardHeader />
      <AnalysisRow result={analysis} image={analysis} onRemove={() => removeAnalysis(analysis)} />
    </Card>
  );
}
