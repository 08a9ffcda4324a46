import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationDialog } from '@/components/ui/ConfirmationDialog';
import type { ReportExport } from '@/lib/hooks/useReportExport';

interface ExportFailureSheetProps {
  reportExport: ReportExport;
  biteCount: number;
}

export function ExportFailureSheet({
  reportExport: { startExport, dismissFailure, hasFailed },
  biteCount,
}: ExportFailureSheetProps): ReactElement {
  const { t } = useTranslation();
  const [isRetrying, setIsRetrying] = useState(false);

  function handleClosed(): void {
    if (isRetrying) {
      setIsRetrying(false);
      startExport();
    }
  }

  function retryExport(): void {
    setIsRetrying(true);
    dismissFailure();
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
      onClose={dismissFailure}
      onClosed={handleClosed}
    />
  );
}
