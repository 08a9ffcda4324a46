import type { CheckIn, Symptom, SymptomCode } from './entities';
import { isRedSymptom } from './level';

const NEUROLOGICAL_CODES: SymptomCode[] = ['stiff_neck', 'facial_weakness'];
const DOCTOR_VISIT_CODES: SymptomCode[] = ['fever', 'expanding_rash'];
const FLU_LIKE_CODES: SymptomCode[] = ['headache', 'fatigue', 'muscle_ache', 'joint_pain'];
const MIN_FLU_LIKE_COUNT = 2;

export interface CareAdvice {
  /** `possibleEmergency` is `doctorPromptly` with the emergency signs shown first. */
  urgency: 'none' | 'monitor' | 'doctorVisit' | 'doctorPromptly' | 'possibleEmergency';
  /** The symptoms that cause `urgency`. */
  reasons: Symptom[];
}

function isEmergencySign({ code, severity }: Symptom): boolean {
  return NEUROLOGICAL_CODES.includes(code) || (code === 'headache' && severity === 3);
}

/** Stricter than the level: some yellow check-ins already call for a doctor. */
export function getCareAdvice(symptoms: Symptom[]): CareAdvice {
  const redSymptoms = symptoms.filter(isRedSymptom);
  if (redSymptoms.length > 0) {
    return {
      urgency: redSymptoms.some(isEmergencySign) ? 'possibleEmergency' : 'doctorPromptly',
      reasons: redSymptoms,
    };
  }

  const fluLikeSymptoms = symptoms.filter(({ code }) => FLU_LIKE_CODES.includes(code));
  const visitReasons = [
    ...symptoms.filter(({ code }) => DOCTOR_VISIT_CODES.includes(code)),
    ...(fluLikeSymptoms.length >= MIN_FLU_LIKE_COUNT ? fluLikeSymptoms : []),
  ];
  if (visitReasons.length > 0) {
    return { urgency: 'doctorVisit', reasons: visitReasons };
  }
  return { urgency: symptoms.length > 0 ? 'monitor' : 'none', reasons: symptoms };
}

/**
 * Returns the newest red entry of `checkIns` (in time order) when the latest one is not red.
 * TBE has a symptom-free interval between its two phases, so a later level does not supersede it.
 */
export function findEarlierRedCheckIn<Entry extends CheckIn>(checkIns: Entry[]): Entry | undefined {
  const redCheckIn = checkIns.findLast(({ level }) => level === 'red');
  return redCheckIn === checkIns.at(-1) ? undefined : redCheckIn;
}
