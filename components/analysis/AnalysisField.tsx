import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { Card } from '@/components/ui/Card';
import type { DraftAnalysis } from '@/lib/domain/photo';

import { AnalysisCardHeader } from './AnalysisCardHeader';
import { AnalysisRow } from './AnalysisRow';

/** The analysis that the Analyse screen passed to New bite, if any. */
export function AnalysisField(): ReactElement | null {
  const {
    field: { value: analysis, onChange },
  } = useController<{ analysis: DraftAnalysis | null }, 'analysis'>({ name: 'analysis' });

  if (!analysis) {
    return null;
  }
  return (
    <Card>
      <AnalysisCardHeader />
      <AnalysisRow result={analysis} image={analysis} onRemove={() => onChange(null)} />
    </Card>
  );
}
