import type { Symptom, SymptomCode } from './entities';
import { isRedSymptom, RED_RASH_DIAMETER_CM } from './level';

const NEUROLOGICAL_CODES: SymptomCode[] = ['stiff_neck', 'facial_weakness'];
const DOCTOR_VISIT_CODES: SymptomCode[] = ['fever', 'expanding_rash'];
const FLU_LIKE_CODES: SymptomCode[] = ['headache', 'fatigue', 'muscle_ache', 'joint_pain'];
const MIN_FLU_LIKE_COUNT = 2;

/** In ascending order. `possibleEmergency` is `doctorPromptly` with the emergency signs shown first. */
export const DOCTOR_URGENCIES = ['doctorVisit', 'doctorPromptly', 'possibleEmergency'] as const;

export type DoctorUrgency = (typeof DOCTOR_URGENCIES)[number];

interface CareAdvice<Entry> {
  urgency: 'none' | 'monitor' | DoctorUrgency;
  /** The symptoms that cause `urgency`. */
  reasons: Entry[];
}

export function isDoctorUrgency(urgency: CareAdvice<Symptom>['urgency']): urgency is DoctorUrgency {
  return urgency !== 'none' && urgency !== 'monitor';
}

function isEmergencySign({ code, severity }: Symptom): boolean {
  return NEUROLOGICAL_CODES.includes(code) || (code === 'headache' && severity === 3);
}

function listDoctorVisitReasons<Entry extends Symptom>(symptoms: Entry[]): Entry[] {
  const fluLikeSymptoms = symptoms.filter(({ code }) => FLU_LIKE_CODES.includes(code));
  return [
    ...symptoms.filter(
      ({ code, rashDiameterCm }) =>
        DOCTOR_VISIT_CODES.includes(code) || (rashDiameterCm ?? 0) >= RED_RASH_DIAMETER_CM,
    ),
    ...(fluLikeSymptoms.length >= MIN_FLU_LIKE_COUNT ? fluLikeSymptoms : []),
  ];
}

/** Stricter than the level: some yellow check-ins already call for a doctor. */
export function getCareAdvice<Entry extends Symptom>(symptoms: Entry[]): CareAdvice<Entry> {
  const redSymptoms = symptoms.filter(isRedSymptom);
  const reasons = [...new Set([...redSymptoms, ...listDoctorVisitReasons(symptoms)])];
  if (redSymptoms.length > 0) {
    return {
      urgency: redSymptoms.some(isEmergencySign) ? 'possibleEmergency' : 'doctorPromptly',
      reasons,
    };
  }
  if (reasons.length > 0) {
    return { urgency: 'doctorVisit', reasons };
  }
  return { urgency: symptoms.length > 0 ? 'monitor' : 'none', reasons: symptoms };
}
