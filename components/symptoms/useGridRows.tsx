import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LevelIcon } from '@/components/level/LevelIndicators';
import { Text } from '@/components/ui/Text';
import type { CheckInDetail } from '@/lib/domain/entities';
import {
  buildSymptomHistories,
  getTemperature,
  type SymptomHistory,
} from '@/lib/domain/symptomHistory';
import { useFormatters } from '@/lib/hooks/useFormatters';

import { SeverityCell } from './SeverityCell';

interface GridRow {
  key: string;
  name: string;
  /** One for each check-in. `valueText` is for screen readers. */
  cells: { valueText: string; content: ReactElement }[];
}

/** Returns the overall level, then each symptom. Measured temperatures follow the fever. */
export function useGridRows(checkIns: CheckInDetail[]): GridRow[] {
  const { t } = useTranslation();
  const { formatNumber, formatTemperature } = useFormatters();
  const temperatures = checkIns.map(getTemperature);
  const hasTemperature = temperatures.some((temperature) => temperature !== null);

  const levelRow = {
    key: 'level',
    name: t('overview.overall'),
    cells: checkIns.map(({ level }) => ({
      valueText: t(`terms.levels.${level}`),
      content: <LevelIcon level={level} />,
    })),
  };
  const temperatureRow = {
    key: 'temperature',
    name: t('overview.temperature'),
    cells: temperatures.map((temperature) => ({
      valueText: temperature === null ? t('terms.notMeasured') : formatTemperature(temperature),
      content: (
        <Text variant="secondaryStrong">
          {temperature === null ? '' : formatNumber(temperature)}
        </Text>
      ),
    })),
  };

  function buildSymptomRow({ key, code, otherText, severities }: SymptomHistory): GridRow {
    return {
      key,
      name: otherText ?? t(`terms.symptoms.${code}`),
      cells: severities.map((severity) => ({
        valueText: severity ? t(`terms.severities.grade${severity}`) : t('overview.absent'),
        content: <SeverityCell severity={severity} />,
      })),
    };
  }

  const symptomRows = buildSymptomHistories(checkIns).flatMap((history) =>
    history.code === 'fever' && hasTemperature
      ? [buildSymptomRow(history), temperatureRow]
      : buildSymptomRow(history),
  );
  return [levelRow, ...symptomRows];
}
