import { getSymptomKey } from './checkInGroups';
import type { CheckInDetail, Severity, Symptom, SymptomCode } from './entities';
import { groupBy } from './groupBy';
import type { RecordedTime } from './recordedTime';

export interface SymptomHistory extends Pick<Symptom, 'code' | 'otherText'> {
  key: string;
  /** One for each check-in, and null where the symptom was not reported. */
  severities: (Severity | null)[];
}

export interface RashMeasurement extends RecordedTime {
  code: SymptomCode;
  diameterCm: number;
}

function getPeakSeverity({ severities }: SymptomHistory): number {
  return Math.max(...severities.map((severity) => severity ?? 0));
}

function getLatestSeverity({ severities }: SymptomHistory): number {
  return severities.at(-1) ?? 0;
}

/** Returns the reported symptoms, sorted by their peak severity and then by their latest. */
export function buildSymptomHistories(checkIns: CheckInDetail[]): SymptomHistory[] {
  const symptomsByKey = groupBy(
    checkIns.flatMap(({ symptoms }) => symptoms),
    getSymptomKey,
  );
  return [...symptomsByKey]
    .map(([key, [{ code, otherText }]]) => ({
      key,
      code,
      otherText,
      severities: checkIns.map(
        ({ symptoms }) =>
          symptoms.find((symptom) => getSymptomKey(symptom) === key)?.severity ?? null,
      ),
    }))
    .sort(
      (first, second) =>
        getPeakSeverity(second) - getPeakSeverity(first) ||
        getLatestSeverity(second) - getLatestSeverity(first),
    );
}

export function listRashMeasurements(checkIns: CheckInDetail[]): RashMeasurement[] {
  return checkIns.flatMap(({ at, atOffset, symptoms }) =>
    symptoms.flatMap(({ code, rashDiameterCm }) =>
      rashDiameterCm === null ? [] : { at, atOffset, code, diameterCm: rashDiameterCm },
    ),
  );
}

export function getTemperature({ symptoms }: CheckInDetail): number | null {
  return symptoms.find(({ code }) => code === 'fever')?.temperatureCelsius ?? null;
}
