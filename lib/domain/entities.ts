// The stored records. Every time is UTC ISO 8601 text, so text order is time order.
// Its `…Offset` field is the UTC offset, in minutes, at which the time was entered.
import type { RecordedTime } from './recordedTime';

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
/** The person's own left and right. */
export const BODY_SIDES = ['left', 'right'] as const;
export const BODY_VIEWS = ['front', 'back'] as const;
/** What `bittenAt` is the time of. `noticed` is a rash for which no tick was seen. */
export const TIME_BASES = ['found', 'bitten', 'noticed'] as const;
export const REMOVAL_METHODS = [
  'tweezers',
  'card',
  'loop',
  'pliers',
  'hook',
  'thread',
  'fingers',
  'unknown',
] as const;
export const VACCINATION_STATUSES = ['none', 'incomplete', 'complete'] as const;
export const RISK_STATUSES = ['risk', 'no_risk', 'outside', 'unknown'] as const;
/** In ascending order of urgency. */
export const LEVELS = ['green', 'yellow', 'red'] as const;
export const SEVERITIES = [1, 2, 3] as const;
/** Asked for each bite. */
export const SKIN_SYMPTOM_CODES = ['redness', 'expanding_rash', 'swelling'] as const;
/** Asked once for the person. */
export const WHOLE_BODY_SYMPTOM_CODES = [
  'fever',
  'headache',
  'fatigue',
  'joint_pain',
  'muscle_ache',
  'stiff_neck',
  'facial_weakness',
  'other',
] as const;
export const SYMPTOM_CODES = [...SKIN_SYMPTOM_CODES, ...WHOLE_BODY_SYMPTOM_CODES] as const;
export const REMINDER_STATUSES = ['scheduled', 'done', 'skipped', 'cancelled'] as const;
export const ANALYSIS_LABELS = [
  'adult_tick',
  'nymph',
  'engorged_tick',
  'not_tick',
  'uncertain',
] as const;

export type BodySite = (typeof BODY_SITES)[number];
export type BodySide = (typeof BODY_SIDES)[number];
export type BodyView = (typeof BODY_VIEWS)[number];
export type TimeBasis = (typeof TIME_BASES)[number];
export type VaccinationStatus = (typeof VACCINATION_STATUSES)[number];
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
  /** A calendar date, such as `2022-03-03`. */
  birthDate: string | null;
  tbeVaccination: VaccinationStatus | null;
  lastDoseYear: number | null;
  createdAt: string;
  updatedAt: string;
}

export interface DoctorVisit extends RecordedTime {
  id: string;
  /** Null for the unnamed person. */
  personId: string | null;
  note: string;
  updatedAt: string;
}

/** A point on the body figure. x = 0 is its axis of symmetry, and y runs from 0 to 320. */
export interface BodyPin {
  view: BodyView;
  x: number;
  y: number;
}

export interface BodyLocation {
  bodySite: BodySite;
  bodySide: BodySide | null;
  /** Null when the site was chosen from the list. */
  bodyPin: BodyPin | null;
}

export interface BiteLocation {
  lat: number | null;
  lon: number | null;
  riskDistrictId: string | null;
  riskStatus: RiskStatus;
  /** The year of the designations that produced `riskStatus`. */
  riskDatasetYear: number | null;
}

export interface Bite extends BiteLocation, BodyLocation {
  id: string;
  personId: string | null;
  timeBasis: TimeBasis;
  bittenAt: string;
  bittenAtOffset: number;
  removedAt: string | null;
  removedAtOffset: number | null;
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
  takenAtOffset: number;
  /** When false, `takenAt` follows the time of the bite or check-in that holds the photo. */
  hasCaptureTime: boolean;
  inverted: boolean;
  width: number;
  height: number;
}

export interface CheckIn extends RecordedTime {
  id: string;
  /** Shared by the rows that one save wrote for the bites of a person. */
  groupId: string;
  biteId: string;
  level: Level;
  note: string;
  fromReminder: boolean;
  updatedAt: string;
}

export interface Symptom {
  code: SymptomCode;
  severity: Severity;
  /** The width of a redness or an expanding rash. */
  rashDiameterCm: number | null;
  temperatureCelsius: number | null;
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

export interface Analysis extends AnalysisResult, RecordedTime {
  id: string;
  biteId: string | null;
  /** Relative to the document directory. */
  imageUri: string;
  /** True when `label` comes from the user's answer on the size of the tick. */
  isSizeAnswered: boolean;
  updatedAt: string;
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

export interface StoredBiteSummary
  extends
    BodyLocation,
    Pick<
      Bite,
      | 'id'
      | 'personId'
      | 'bittenAt'
      | 'bittenAtOffset'
      | 'timeBasis'
      | 'bodySiteText'
      | 'currentLevel'
    > {
  personName: string | null;
  /** The newest photo, relative to the document directory. */
  thumbnailFileUri: string | null;
  /** Check-ins in the future do not count. */
  latestCheckInAt: string | null;
}

/** What a list row or picker shows of a bite. */
export interface BiteSummary extends StoredBiteSummary {
  /** The level of the check-in behind the most urgent open advice, or null without any. */
  adviceLevel: Level | null;
  /** True when a doctor's visit follows the symptoms of the latest check-in. */
  isSeenByDoctor: boolean;
}
