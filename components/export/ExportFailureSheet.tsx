import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { Sheet } from '@/components/ui/Sheet';
import { runAfterSheetCloses } from '@/components/ui/SheetModal';
import { Text } from '@/components/ui/Text';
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
  const { startExport, dismissFailure, hasFailed } = reportExport;

  function retryExport(): void {
    dismissFailure();
    runAfterSheetCloses(startExport);
  }

  return (
    <Sheet isVisible={hasFailed} onClose={dismissFailure}>
      <IconTile icon="document" size={52} color="red" />
      <Text role="heading" variant="heading">
        {t('report.export.failure.title')}
      </Text>
      <Text color="textSecondary">{t('report.export.failure.message', { count: biteCount })}</Text>
      <Button icon="retry" label={t('common.retry')} onPress={retryExport} />
      <Button variant="secondary" label={t('common.cancel')} onPress={dismissFailure} />
    </Sheet>
  );
}
