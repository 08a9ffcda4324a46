// The stored records. Every time is UTC ISO 8601 text, so text order is time order.

export const BODY_SITES = [
  'head',
  'neck',
  'arm',
  'armpit',
  'torso',
  'groin',
  'leg',
  'knee-back',
  'other',
] as const;
export const REMOVAL_METHODS = ['tweezers', 'card', 'loop', 'fingers', 'unknown'] as const;
export const RISK_STATUSES = ['risk', 'no_risk', 'outside', 'unknown'] as const;
/** In ascending order of urgency. */
export const LEVELS = ['green', 'yellow', 'red'] as const;
export const SEVERITIES = [1, 2, 3] as const;
export const SYMPTOM_CODES = [
  'redness',
  'swelling',
  'expanding_rash',
  'fever',
  'headache',
  'fatigue',
  'joint_pain',
  'muscle_ache',
  'stiff_neck',
  'facial_weakness',
  'other',
] as const;
export const REMINDER_STATUSES = ['scheduled', 'done', 'skipped', 'cancelled'] as const;
export const ANALYSIS_LABELS = [
  'adult_tick',
  'nymph',
  'engorged_tick',
  'not_tick',
  'uncertain',
] as const;

export type BodySite = (typeof BODY_SITES)[number];
export type RemovalMethod = (typeof REMOVAL_METHODS)[number];
export type RiskStatus = (typeof RISK_STATUSES)[number];
export type Level = (typeof LEVELS)[number];
export type Severity = (typeof SEVERITIES)[number];
export type SymptomCode = (typeof SYMPTOM_CODES)[number];
export type ReminderStatus = (typeof REMINDER_STATUSES)[number];
export type AnalysisLabel = (typeof ANALYSIS_LABELS)[number];

export interface Person {
  id: string;
  name: string;
  createdAt: string;
}

export interface BiteLocation {
  lat: number | null;
  lon: number | null;
  riskDistrictId: string | null;
  riskStatus: RiskStatus;
  /** The year of the designations that produced `riskStatus`. */
  riskDatasetYear: number | null;
}

export interface Bite extends BiteLocation {
  id: string;
  personId: string | null;
  /** The time the tick was found when `isBiteTimeUnknown` is set. */
  bittenAt: string;
  isBiteTimeUnknown: boolean;
  removedAt: string | null;
  bodySite: BodySite;
  bodySiteText: string | null;
  removalMethod: RemovalMethod;
  tickIntact: boolean | null;
  placeText: string | null;
  note: string;
  currentLevel: Level;
  createdAt: string;
  updatedAt: string;
}

export interface Photo {
  id: string;
  biteId: string;
  checkInId: string | null;
  /** Relative to the document directory. */
  fileUri: string;
  takenAt: string;
  inverted: boolean;
  width: number;
  height: number;
}

export interface CheckIn {
  id: string;
  biteId: string;
  at: string;
  level: Level;
  note: string;
  fromReminder: boolean;
}

export interface Symptom {
  code: SymptomCode;
  severity: Severity;
  rashDiameterCm: number | null;
  otherText: string | null;
}

export interface SymptomEntry extends Symptom {
  id: string;
  checkInId: string;
}

export interface Reminder {
  id: string;
  biteId: string;
  dueAt: string;
  dayOffset: number;
  status: ReminderStatus;
  /** Shared by all reminders that are due on the same local date. */
  notificationId: string;
}

export interface AnalysisResult {
  label: AnalysisLabel;
  confidence: number;
  modelVersion: string;
}

export interface Analysis extends AnalysisResult {
  id: string;
  biteId: string | null;
  /** Relative to the document directory. */
  imageUri: string;
  at: string;
}

export interface CheckInDetail extends CheckIn {
  symptoms: SymptomEntry[];
  photos: Photo[];
}

/** A bite with everything that belongs to it. Each list is in ascending time order. */
export interface BiteDetail extends Bite {
  personName: string | null;
  /** Includes the photos of the check-ins. */
  photos: Photo[];
  checkIns: CheckInDetail[];
  reminders: Reminder[];
  analyses: Analysis[];
}

/** What a list row or picker shows of a bite. */
export interface BiteSummary extends Pick<
  Bite,
  | 'id'
  | 'personId'
  | 'bittenAt'
  | 'isBiteTimeUnknown'
  | 'bodySite'
  | 'bodySiteText'
  | 'currentLevel'
> {
  personName: string | null;
  /** The newest photo, relative to the document directory. */
  thumbnailFileUri: string | null;
  checkInCount: number;
}
