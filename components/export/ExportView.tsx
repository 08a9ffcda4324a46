import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ReportScene } from '@/components/illustrations/states/ReportScene';
import { BitePicker } from '@/components/journal/BitePicker';
import { CountTiles, type TileCounts } from '@/components/journal/CountTiles';
import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { ControlLockContext } from '@/components/ui/ControlLockContext';
import { Screen } from '@/components/ui/Screen';
import { ScreenIntroduction } from '@/components/ui/ScreenIntroduction';
import { Section } from '@/components/ui/Section';
import type { BiteSummary } from '@/lib/domain/entities';
import { groupBitesByPerson } from '@/lib/domain/personGroups';
import { useReportExport } from '@/lib/hooks/useReportExport';

import { ExportFailureSheet } from './ExportFailureSheet';
import { ExportProgress } from './ExportProgress';
import { PersonPicker } from './PersonPicker';
import { ReportContents } from './ReportContents';

const SCOPES = ['bite', 'person', 'all'] as const;

type Scope = (typeof SCOPES)[number];

function countRecords(bites: BiteSummary[]): TileCounts {
  return {
    personCount: groupBitesByPerson(bites).length,
    biteCount: bites.length,
    checkInCount: bites.reduce((sum, bite) => sum + bite.checkInCount, 0),
  };
}

interface ExportViewProps {
  bites: BiteSummary[];
  defaultBite: BiteSummary;
}

export function ExportView({ bites, defaultBite }: ExportViewProps): ReactElement {
  const { t } = useTranslation();
  const [scope, setScope] = useState<Scope>('bite');
  const [biteId, setBiteId] = useState(defaultBite.id);
  const [personName, setPersonName] = useState(defaultBite.personName);
  const selectedBite = bites.find(({ id }) => id === biteId) ?? defaultBite;
  const bitesByScope: Record<Scope, BiteSummary[]> = {
    bite: [selectedBite],
    person: bites.filter((bite) => bite.personName === personName),
    all: bites,
  };
  const biteIds = bitesByScope[scope].map(({ id }) => id);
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
      <ScreenIntroduction
        illustration={<ReportScene />}
        title={t('report.export.heading')}
        message={t('report.export.introduction')}
      />
      <ControlLockContext value={reportExport.isBusy}>
        <Section title={t('report.export.scope')}>
          <ChipGroup
            variant="segments"
            label={t('report.export.scope')}
            options={SCOPES.map((value) => ({ value, label: t(`report.export.scopes.${value}`) }))}
            value={scope}
            onChange={setScope}
          />
          {scope === 'bite' && (
            <BitePicker bites={bites} selectedBite={selectedBite} onSelect={setBiteId} />
          )}
          {scope === 'person' && (
            <PersonPicker bites={bites} selectedName={personName} onSelect={setPersonName} />
          )}
          {scope === 'all' && <CountTiles counts={countRecords(bites)} />}
        </Section>
      </ControlLockContext>
      <ReportContents />
      <ExportFailureSheet reportExport={reportExport} biteCount={biteIds.length} />
    </Screen>
  );
}
