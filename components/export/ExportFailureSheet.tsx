import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationDialog } from '@/components/ui/ConfirmationDialog';
import { useDeferredAction } from '@/components/ui/useDeferredAction';
import type { ReportExport } from '@/lib/hooks/useReportExport';

interface ExportFailureSheetProps {
  reportExport: ReportExport;
  biteCount: number;
}

export function ExportFailureSheet({
  reportExport,
  biteCount,
}: ExportFailureSheetProps): ReactElement {
  const { t } = useTranslation();
  const { deferAction } = useDeferredAction();
  const { startExport, dismissFailure, hasFailed } = reportExport;

  function retryExport(): void {
    dismissFailure();
    deferAction(startExport);
  }

  return (
    <ConfirmationDialog
      isVisible={hasFailed}
      isDestructive={false}
      icon="alertFilled"
      title={t('report.export.failure.title')}
      message={t('report.export.failure.message', { count: biteCount })}
      confirmLabel={t('common.retry')}
      onConfirm={retryExport}
      onCancel={dismissFailure}
    />
  );
}
