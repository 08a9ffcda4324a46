import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useReportExport } from '@/lib/hooks/useReportExport';

import { ExportFailureSheet } from './ExportFailureSheet';

interface ExportPdfButtonProps {
  biteId: string;
  variant: ComponentProps<typeof Button>['variant'];
}

/** Exports one bite with one tap. */
export function ExportPdfButton({ biteId, variant }: ExportPdfButtonProps): ReactElement {
  const { t } = useTranslation();
  const reportExport = useReportExport([biteId]);
  return (
    <>
      <Button
        variant={variant}
        label={t('report.export.exportPdf')}
        isBusy={reportExport.isBusy}
        onPress={reportExport.startExport}
      />
      <ExportFailureSheet reportExport={reportExport} biteCount={1} />
    </>
  );
}
