import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ReportScene } from '@/components/illustrations/states/ReportScene';
import { Button } from '@/components/ui/Button';
import { ControlLockContext } from '@/components/ui/ControlLockContext';
import { Screen } from '@/components/ui/Screen';
import { ScreenIntroduction } from '@/components/ui/ScreenIntroduction';
import type { BiteSummary } from '@/lib/domain/entities';
import { resolveExportSelection, type ExportChoices } from '@/lib/domain/exportSelection';
import { useIsShortWindow } from '@/lib/hooks/useIsShortWindow';
import { useReportExport } from '@/lib/hooks/useReportExport';

import { ExportChoiceFields } from './ExportChoiceFields';
import { ExportFailureSheet } from './ExportFailureSheet';
import { ExportProgress } from './ExportProgress';
import { ReportContents } from './ReportContents';

interface ExportViewProps {
  bites: BiteSummary[];
  defaultBite: BiteSummary;
}

export function ExportView({ bites, defaultBite }: ExportViewProps): ReactElement {
  const { t } = useTranslation();
  // A short window needs its height for the choices and for what they add to the PDF.
  const isShortWindow = useIsShortWindow();
  const [choices, setChoices] = useState<ExportChoices>({
    scope: 'bite',
    biteId: defaultBite.id,
    personId: defaultBite.personId,
    year: null,
  });
  const selection = resolveExportSelection(bites, choices);
  const biteIds = selection.selectedBites.map(({ id }) => id);
  const reportExport = useReportExport(biteIds);

  return (
    <Screen
      title={t('report.export.title')}
      footer={
        reportExport.progress ? (
          <ExportProgress progress={reportExport.progress} />
        ) : (
          <Button
            icon="share"
            label={t('report.export.generatePdf')}
            isBusy={reportExport.isBusy}
            onPress={reportExport.startExport}
          />
        )
      }
    >
      {!isShortWindow && (
        <ScreenIntroduction
          illustration={<ReportScene />}
          title={t('report.export.heading')}
          message={t('report.export.introduction')}
        />
      )}
      <ControlLockContext value={reportExport.isBusy}>
        <ExportChoiceFields
          bites={bites}
          choices={choices}
          selection={selection}
          onChange={(changes) => setChoices({ ...choices, ...changes })}
        />
      </ControlLockContext>
      <ReportContents />
      <ExportFailureSheet reportExport={reportExport} biteCount={biteIds.length} />
    </Screen>
  );
}
