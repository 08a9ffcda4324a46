import { SKIN_SYMPTOM_CODES, type Bite, type CheckIn, type Level, type Symptom } from './entities';
import { groupBy } from './groupBy';
import { computeLevel } from './level';
import type { RecordedTime } from './recordedTime';

type CoveredBite = Pick<Bite, 'id' | 'personId' | 'bodySite' | 'bodySide'>;

export interface CheckInWithBite extends CheckIn {
  bite: CoveredBite;
  symptoms: Symptom[];
}

export interface GroupSymptom extends Symptom {
  /** Null for a whole-body symptom. */
  bite: CoveredBite | null;
}

/** One check-in of a person, as the user entered it. */
export interface CheckInGroup extends RecordedTime {
  groupId: string;
  personId: string | null;
  biteIds: string[];
  level: Level;
  note: string;
  symptoms: GroupSymptom[];
}

export function isSkinSymptom({ code }: Symptom): boolean {
  return SKIN_SYMPTOM_CODES.some((skinCode) => skinCode === code);
}

/** Equal for one symptom at one site. The texts of other symptoms may differ in case and spacing. */
export function getSymptomKey({ code, otherText, bite }: Symptom & Partial<GroupSymptom>): string {
  return JSON.stringify([code, otherText?.toLowerCase().replace(/\s/g, ''), bite?.id]);
}

/** Every row of a group holds the same time, note and whole-body symptoms. */
function mergeRows(rows: [CheckInWithBite, ...CheckInWithBite[]]): CheckInGroup {
  const [{ groupId, at, atOffset, note, bite, symptoms: firstSymptoms }] = rows;
  const symptoms = [
    ...firstSymptoms
      .filter((symptom) => !isSkinSymptom(symptom))
      .map((symptom) => ({ ...symptom, bite: null })),
    ...rows.flatMap((row) =>
      row.symptoms.filter(isSkinSymptom).map((symptom) => ({ ...symptom, bite: row.bite })),
    ),
  ];
  return {
    groupId,
    at,
    atOffset,
    note,
    symptoms,
    personId: bite.personId,
    biteIds: rows.map(({ biteId }) => biteId),
    level: computeLevel(symptoms),
  };
}

/** Returns the groups of `rows` in time order. */
export function groupCheckIns(rows: CheckInWithBite[]): CheckInGroup[] {
  const sortedRows = [...rows].sort(
    (first, second) =>
      Date.parse(first.at) - Date.parse(second.at) ||
      Date.parse(first.updatedAt) - Date.parse(second.updatedAt),
  );
  return [...groupBy(sortedRows, ({ groupId }) => groupId).values()].map(mergeRows);
}
