import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { ConfirmationDialog } from '@/components/ui/ConfirmationDialog';
import type { Analysis } from '@/lib/domain/entities';
import { useFormatters } from '@/lib/hooks/useFormatters';
import { useServiceMutation } from '@/lib/hooks/useServiceMutation';
import { deleteAnalysis } from '@/lib/services/analyses';

import { AnalysisCardHeader } from './AnalysisCardHeader';
import { AnalysisRow } from './AnalysisRow';

interface AnalysesCardProps {
  analyses: Analysis[];
}

/** The analyses of a bite. The dialog stays mounted after the last removal, so that it can fade out. */
export function AnalysesCard({ analyses }: AnalysesCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const [selectedAnalysis, setSelectedAnalysis] = useState<Analysis | null>(null);
  const deleteTask = useServiceMutation(deleteAnalysis);

  function closeDialog(): void {
    setSelectedAnalysis(null);
    deleteTask.resetTask();
  }

  function deleteSelectedAnalysis(): void {
    if (selectedAnalysis) {
      deleteTask.runTask(selectedAnalysis, closeDialog);
    }
  }

  return (
    <>
      {analyses.length > 0 && (
        <Card>
          <AnalysisCardHeader />
          {analyses.map((analysis) => (
            <AnalysisRow
              key={analysis.id}
              result={analysis}
              image={{ fileUri: analysis.imageUri }}
              date={formatDate(analysis)}
              onRemove={() => setSelectedAnalysis(analysis)}
            />
          ))}
        </Card>
      )}
      <ConfirmationDialog
        isVisible={selectedAnalysis !== null}
        title={t('analysis.attached.removeTitle')}
        message={t('analysis.attached.removeMessage')}
        confirmLabel={t('analysis.attached.removeAction')}
        errorMessage={deleteTask.error ? t('analysis.attached.removeFailed') : undefined}
        isBusy={deleteTask.isPending}
        onConfirm={deleteSelectedAnalysis}
        onClose={closeDialog}
      />
    </>
  );
}
