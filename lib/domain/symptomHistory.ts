import { SYMPTOM_CODES, type CheckInDetail, type Severity, type SymptomCode } from './entities';

interface SymptomHistory {
  code: SymptomCode;
  /** One entry per check-in; `severity` is null where the symptom was not reported. */
  entries: { checkIn: CheckInDetail; severity: Severity | null }[];
}

export interface RashMeasurement {
  at: string;
  diameterCm: number;
}

function getPeakSeverity({ entries }: SymptomHistory): number {
  return Math.max(0, ...entries.map(({ severity }) => severity ?? 0));
}

function getLatestSeverity({ entries }: SymptomHistory): number {
  return entries.at(-1)?.severity ?? 0;
}

/** Returns the reported symptoms, sorted by their peak severity and then by their latest. */
export function buildSymptomHistories(checkIns: CheckInDetail[]): SymptomHistory[] {
  const histories = SYMPTOM_CODES.map((code) => ({
    code,
    entries: checkIns.map((checkIn) => ({
      checkIn,
      severity: checkIn.symptoms.find((symptom) => symptom.code === code)?.severity ?? null,
    })),
  }));
  return histories
    .filter((history) => getPeakSeverity(history) > 0)
    .sort(
      (first, second) =>
        getPeakSeverity(second) - getPeakSeverity(first) ||
        getLatestSeverity(second) - getLatestSeverity(first),
    );
}

export function listRashMeasurements(checkIns: CheckInDetail[]): RashMeasurement[] {
  return checkIns.flatMap(({ at, symptoms }) =>
    symptoms.flatMap(({ rashDiameterCm }) =>
      rashDiameterCm === null ? [] : { at, diameterCm: rashDiameterCm },
    ),
  );
}
