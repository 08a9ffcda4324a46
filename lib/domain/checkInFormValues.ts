import { isWatched } from './biteTimes';
import type { BiteAnswers, CheckInFormValues } from './checkInSchema';
import {
  SKIN_SYMPTOM_CODES,
  WHOLE_BODY_SYMPTOM_CODES,
  type Bite,
  type CheckInDetail,
} from './entities';
import type { DraftPhoto } from './photo';
import type { Time } from './recordedTime';
import { convertToAnswers, listPresentCodes } from './symptomAnswers';

/** What a check-in form is opened for. */
export interface CheckInScope {
  personName: string | null;
  /** All bites of the person, oldest first. */
  bites: Bite[];
  /** The bites that the form was opened from. It lists them whether or not they are watched. */
  sourceBiteIds: string[];
  /** The rows of the check-in that is edited. Empty for a new one. */
  storedRows: CheckInDetail[];
  /** The person's rash records that have no check-in yet. */
  undescribedRashIds: string[];
}

function hasBiteInput({ symptoms, photos }: BiteAnswers): boolean {
  return photos.length > 0 || listPresentCodes(symptoms).length > 0;
}

/**
 * Returns the answers of the bites that the form lists at `time`. A bite with input stays listed.
 * An edit covers no further bite unless the user includes it.
 */
export function listBiteAnswers(
  { bites, sourceBiteIds, storedRows }: CheckInScope,
  time: Time,
  currentAnswers: CheckInFormValues['bites'],
): CheckInFormValues['bites'] {
  const entries = bites.flatMap((bite) => {
    const answers = currentAnswers[bite.id];
    if (
      !isWatched(bite, time) &&
      !sourceBiteIds.includes(bite.id) &&
      !(answers && hasBiteInput(answers))
    ) {
      return [];
    }
    const emptyAnswers = {
      isIncluded: storedRows.length === 0,
      symptoms: convertToAnswers(SKIN_SYMPTOM_CODES),
      photos: [],
    };
    return [[bite.id, answers ?? emptyAnswers] as const];
  });
  return Object.fromEntries(entries);
}

interface InitialValueOptions {
  formatNumber?: (value: number) => string;
  /** Captures for the bite that the form was opened from. */
  photos?: DraftPhoto[];
}

/** Returns the initial form values: those of the stored rows, or empty ones. */
export function getCheckInValues(
  scope: CheckInScope,
  now: Date,
  { formatNumber, photos: draftPhotos = [] }: InitialValueOptions = {},
): CheckInFormValues {
  const [firstRow] = scope.storedRows;
  const at = firstRow ? { at: firstRow.at, atOffset: firstRow.atOffset } : null;
  const storedAnswers = Object.fromEntries(
    scope.storedRows.map(({ biteId, symptoms, photos }) => [
      biteId,
      {
        isIncluded: true,
        symptoms: convertToAnswers(SKIN_SYMPTOM_CODES, symptoms, formatNumber),
        photos,
      },
    ]),
  );
  const bites = listBiteAnswers(scope, at ?? now, storedAnswers);
  bites[scope.sourceBiteIds[0] ?? '']?.photos.push(...draftPhotos);
  return {
    at,
    symptoms: convertToAnswers(WHOLE_BODY_SYMPTOM_CODES, firstRow?.symptoms, formatNumber),
    bites,
    note: firstRow?.note ?? '',
  };
}

export function listIncludedBiteIds(bites: CheckInFormValues['bites']): string[] {
  return Object.keys(bites).filter((biteId) => bites[biteId]?.isIncluded);
}

export function hasAnySymptom({ symptoms, bites }: CheckInFormValues): boolean {
  const skinAnswers = Object.values(bites).flatMap((bite) =>
    bite.isIncluded ? bite.symptoms : [],
  );
  return [symptoms, ...skinAnswers].some((answers) => listPresentCodes(answers).length > 0);
}

/** Returns those of `rashIds` for which saving would record no skin symptom. */
export function listUnansweredRashIds({ bites }: CheckInFormValues, rashIds: string[]): string[] {
  return rashIds.filter((rashId) => {
    const answers = bites[rashId];
    return answers?.isIncluded && listPresentCodes(answers.symptoms).length === 0;
  });
}
