import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BitePicker } from '@/components/journal/BitePicker';
import { CountTiles, type TileCounts } from '@/components/journal/CountTiles';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/layout';
import type { BiteSummary } from '@/lib/domain/entities';
import {
  EXPORT_SCOPES,
  type ExportChoices,
  type ExportSelection,
} from '@/lib/domain/exportSelection';
import { countBitesAndRashes, isRashRecord } from '@/lib/domain/rashRecords';

import { PersonPicker } from './PersonPicker';

function countRecords(bites: BiteSummary[]): TileCounts {
  return {
    personCount: new Set(bites.map(({ personId }) => personId)).size,
    ...countBitesAndRashes(bites),
  };
}

interface ExportChoiceFieldsProps {
  bites: BiteSummary[];
  choices: ExportChoices;
  selection: ExportSelection;
  onChange: (changes: Partial<ExportChoices>) => void;
}

export function ExportChoiceFields({
  bites,
  choices: { scope, personId },
  selection: { selectedBites, years, appliedYear },
  onChange,
}: ExportChoiceFieldsProps): ReactElement {
  const { t } = useTranslation();
  const [selectedBite] = selectedBites;
  const messageGroup = bites.some(isRashRecord)
    ? 'report.export.entryScopes'
    : 'report.export.biteScopes';

  /** "One person" starts with the person of the chosen bite. */
  function selectBite(biteId: string): void {
    onChange({ biteId, personId: bites.find(({ id }) => id === biteId)?.personId ?? null });
  }

  function renderHint(message: string): ReactElement {
    return (
      <Text variant="secondary" color="textSecondary" style={styles.hint}>
        {message}
      </Text>
    );
  }

  return (
    <>
      <Section title={t(`${messageGroup}.title`)}>
        <ChipGroup
          variant="segments"
          label={t(`${messageGroup}.title`)}
          options={EXPORT_SCOPES.map((value) => ({
            value,
            label: t(`${messageGroup}.${value}`),
          }))}
          value={scope}
          onChange={(value) => onChange({ scope: value })}
        />
        {scope === 'bite' && selectedBite && (
          <>
            <BitePicker bites={bites} selectedBite={selectedBite} onSelect={selectBite} />
            {renderHint(t('report.export.summaryScope.bite'))}
          </>
        )}
        {scope === 'person' && (
          <PersonPicker
            bites={bites}
            selectedId={personId}
            onSelect={(id) => onChange({ personId: id })}
          />
        )}
        {scope === 'all' && <CountTiles counts={countRecords(selectedBites)} />}
      </Section>
      {years.length > 1 && (
        <Section title={t('report.export.year')}>
          <ChipGroup
            label={t('report.export.year')}
            options={[
              { value: null, label: t('report.export.allYears') },
              ...years.map((year) => ({ value: year, label: String(year) })),
            ]}
            value={appliedYear}
            onChange={(year) => onChange({ year })}
          />
          {appliedYear !== null && renderHint(t('report.export.summaryScope.year'))}
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: SPACING.xs },
});
